import { defineConfig, globalIgnores } from "eslint/config"
import expoConfig from "eslint-config-expo/flat.js"

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"]

const DEV_IMPORTS = {
  regex: "(^|/)dev/|^@margent/(stand-ins|dev-backend|preview|samples|tools)|^@test/|^sql\\.js",
  message: "Production code imports nothing from dev/ or test/.",
}
const DEVICE_IMPORTS = {
  regex:
    "^(expo-(background-task|camera|clipboard|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|keep-awake|linking|localization|network|sharing|splash-screen|sqlite|task-manager)|react-native-view-shot|@react-native-documents/picker|.*/services/device|\\./device)(/|$)",
  message: "Only services/device/ imports a module that needs a device.",
}
const ICON_INDEX_IMPORT = {
  regex: "^lucide-react-native$",
  allowTypeImports: true,
  message: "Import lucide-react-native/icons/NAME: the package index bundles every icon.",
}
const CONTROL_IMPORTS = {
  regex: "^(react-native|react-native-gesture-handler|@gorhom/bottom-sheet)$",
  importNamePattern: "^(Alert|BottomSheetModal|Modal|Pressable|Touchable\\w+|\\w*Button|default)$",
  message: "Use Pressable, Sheet or askChoice: they handle double taps.",
}
const APP_IMPORTS = [DEVICE_IMPORTS, ICON_INDEX_IMPORT, CONTROL_IMPORTS]
const HTTP_IMPORTS = {
  regex: "^(fastify|@fastify/)|/routes/",
  message: "Recognition knows nothing of HTTP.",
}
const WORKER_POOL_IMPORTS = {
  regex: "/runtime/(worker|sharedImages)|/createRecognizer$",
  message: "Run a task through a TaskRunner: only createRecognizer.ts knows the worker pool.",
}
const TO_SORTED_SYNTAX = {
  selector: "MemberExpression[property.name='toSorted']",
  message: "Hermes has no toSorted; sort a copy.",
}

/** The directories of recognition. Each imports only from those after it. */
const RECOGNITION_LAYERS = [
  "pipelines",
  "stages",
  "runtime",
  "language",
  "image",
  "geometry",
  "weights",
]
/** The directories of recognition/stages. Each imports only from those after it. */
const RECOGNITION_STAGES = [
  "pageNumber",
  "assembly",
  "correction",
  "selection",
  "remarks",
  "marks",
  "markClassification",
  "layout",
  "reading",
  "detection",
  "segmentation",
]

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, ...patterns] }] },
  }
}

function restrictAppLayer(layer, higherLayers, patterns = APP_IMPORTS) {
  const layerImports = {
    regex: `^(@/|(\\.\\./)+)(${higherLayers.join("|")})/`,
    message: "Imports run one way: screens, components, lib, service interfaces.",
  }
  return restrictImports(`apps/mobile/src/${layer}`, [...patterns, layerImports])
}

function restrictRecognitionLayer(directory, higherLayers) {
  const layerImports = higherLayers.map(layer => ({
    regex: `^(\\.\\./)+${layer}/`,
    message: "Imports run one way: see RECOGNITION_LAYERS and RECOGNITION_STAGES.",
  }))
  return restrictImports(`apps/backend/src/recognition/${directory}`, [
    HTTP_IMPORTS,
    WORKER_POOL_IMPORTS,
    ...layerImports,
  ])
}

export default defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.cache",
    "**/migrations",
    "**/*-env.d.ts",
    "test-results",
    "playwright-report",
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript checks imports, and these rules parse every imported package again.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "no-nested-ternary": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["apps/mobile/src/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "**/presetCovers.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
          message: "Use a color token from global.css.",
        },
        {
          selector: "JSXOpeningElement[name.name='Text'] > JSXAttribute[name.name='onPress']",
          message: "Use Pressable: it handles double taps.",
        },
        {
          selector: "Identifier[name='__DEV__'], BinaryExpression > Literal[value='web']",
          message:
            "An entry point passes stand-ins in; the app does not switch on its environment.",
        },
        TO_SORTED_SYNTAX,
      ],
    },
  },
  {
    files: ["packages/shared/src/**/*.ts"],
    ignores: TEST_FILES,
    rules: { "no-restricted-syntax": ["error", TO_SORTED_SYNTAX] },
  },
  restrictImports("{apps/backend,packages/*}/src", []),
  restrictImports("apps/backend/src/recognition", [HTTP_IMPORTS]),
  RECOGNITION_LAYERS.map((layer, index) =>
    restrictRecognitionLayer(layer, RECOGNITION_LAYERS.slice(0, index))
  ),
  RECOGNITION_STAGES.map((stage, index) =>
    restrictRecognitionLayer(`stages/${stage}`, [
      "pipelines",
      ...RECOGNITION_STAGES.slice(0, index),
    ])
  ),
  restrictImports("apps/mobile", []),
  restrictImports("apps/mobile/src", APP_IMPORTS),
  restrictAppLayer("components", ["screens"]),
  restrictAppLayer("components/ui", ["screens"], [DEVICE_IMPORTS, ICON_INDEX_IMPORT]),
  restrictAppLayer("lib", ["screens", "components"]),
  restrictAppLayer("services", ["screens", "components", "lib"]),
  restrictAppLayer("services/device", ["screens", "components", "lib"], []),
])
