import type { ChineseCatalog } from "../catalog"
import type { vault as english } from "../en/vault"

export const vault: ChineseCatalog<typeof english> = {
  title: "笔记库",
  introduction: "笔记会追加到 Markdown 文件的末尾。请在 Obsidian 笔记库里选择一个文件夹或文件。",
  defaultFile: "默认文件",
  defaultFilePurpose: "所有书共用一个文件",
  replacesDirectory: "改为共用一个文件",
  noFile: "未选择文件",
  usesDefaultFile: "使用默认文件",
  writtenToday: "今天写入",
  writtenOn: "{{date, datetime(dateStyle: medium)}}写入",
  allBooks: "全部 {{bookCount}} 本书",
  bookFiles: "每本书的文件",
  chooseFile: "选择文件",
  chooseFileFor: "选择文件：{{title}}",
  working: "正在处理文件",
  testAppend: "测试追加",
  testAppended: "已在 {{fileName}} 中添加一行测试内容",
  removeChoice: "不再使用此文件",
  choiceRemoved: "已取消选择，文件本身不受影响。",
  notMarkdown: "请选择 Markdown 文件，文件名以 .md 或 .markdown 结尾。",
  pickFailed: "Margent 无法获得该文件的长期写入权限，请选择其他文件。",
  append: "追加到笔记库",
  appending: "正在追加…",
  appendNewShort_other: "追加 {{count}} 条",
  appendNew_other: "追加 {{count}} 条新笔记",
  appendsTo: "添加到 {{fileName}} 的末尾",
  appendsAfterChoice: "下一步选择文件",
  appended_other: "已将 {{count}} 条笔记追加到 {{fileName}}",
  directory: {
    title: "文件夹",
    purpose: "每本书一个文件",
    inUse: "每本书一个文件",
    replacesFile: "改为每本书一个文件",
    choose: "选择文件夹",
    remove: "不再使用此文件夹",
    removed: "已取消选择，文件夹本身不受影响。",
    getsFile: "将写入文件夹",
    appendsTo: "添加到 {{directoryName}} 中这本书的文件",
    createFile: "新建文件",
    unsupported: "请选择手机存储中的文件夹：在选择器的菜单里点按你的手机。",
    pickFailed: "Margent 无法获得该文件夹的长期权限，请选择其他文件夹。",
    offer: {
      title: "在笔记库里选择一个文件夹",
      message: "每本书会在其中有一个 Markdown 文件，新笔记会追加到文件末尾。",
      skip: "只追加已有文件的书",
    },
    missing: {
      title_other: "{{count}} 本书的文件不在文件夹 {{directoryName}} 中",
      message_other: "把文件移到这里或等同步完成后，Margent 会接着写入。新建的文件只包含新笔记。",
      create_other: "在这里新建文件",
      keep_other: "等待原来的文件",
    },
  },
  all: {
    summary_other: "{{books}}有 {{count}} 条新笔记",
    bookCount_other: "{{count}} 本书",
    append: "全部追加",
    running: "正在追加到笔记库",
    progress: "{{number}} / {{bookCount}}",
    stop: "停止",
    appended_other: "已将 {{count}} 条笔记追加到 {{fileCount}} 个文件",
    createFiles: "新建 {{fileCount}} 个文件",
    failed: {
      title_other: "{{count}} 本书未能追加",
      hint_other: "点按书名，查看处理方法。",
    },
  },
  unavailable: {
    title: "安装正式应用后才能追加",
    message: "Expo Go 无法保留笔记库的访问权限。你可以改为把笔记分享为文件。",
  },
  unfinished: {
    title_other: "{{count}} 条笔记仍在识别",
    message: "之后识别出的文字不会写入文件。",
    confirm: "仍然追加",
  },
  conflicts: {
    title_other: "{{count}} 条笔记的文字有两个版本",
    message: "备份中的版本不会写入文件。如需先选择，请打开笔记。",
  },
  repeated: {
    title_other: "{{count}} 条笔记已经追加过",
    message: "再次追加会多出一份，原来的那份保持不变。",
    onlyNew_other: "只追加 {{count}} 条新笔记",
    allAgain: "全部重新追加",
    again: "再次追加",
  },
  unconfirmed: {
    title: "之前的一次追加被中断了",
    message_other: "有 {{count}} 条笔记可能已经写入 {{fileName}}。请先查看文件，再做选择。",
    complete: "都已在文件里",
  },
  failures: {
    accessLost: {
      title: "请重新选择文件",
      message: "Margent 无法写入 {{fileName}}。它可能已被移动、删除或设为只读。",
    },
    notUtf8: {
      title: "文件不是 UTF-8 编码",
      message:
        "{{fileName}} 使用 UTF-16、GBK 等其他编码，追加后会出现乱码。请将它另存为 UTF-8，或选择其他文件。",
    },
    tooLarge: {
      title: "文件太大",
      message: "{{fileName}} 超过了 {{limit}} MB，请选择其他文件。",
    },
    writeFailed: {
      title: "上次写入未完成",
      message: "写入 {{fileName}} 时中断了。请确认手机还有存储空间，然后重试。内容不会重复添加。",
    },
    notDownloaded: {
      title: "尚未下载到这部手机",
      message: "{{fileName}} 目前只在云端。请检查网络连接，然后重试。",
    },
    fileMissing: {
      title: "文件不见了",
      message:
        "{{fileName}} 不在文件夹 {{directoryName}} 中。如果你移动或重命名了它，请重新选择。新建的文件不包含之前的笔记。",
    },
    createFailed: {
      title: "无法创建文件",
      message:
        "Margent 无法在 {{directoryName}} 中创建文件。请确认手机还有存储空间，且文件夹不是只读的。",
    },
    directoryLost: {
      title: "请重新选择文件夹",
      message: "Margent 无法打开文件夹 {{directoryName}}。它可能已被移动、重命名或删除。",
    },
  },
}
