export interface SampleNote {
  page: number
  excerptText: string
  thoughtText?: string
  tags?: string[]
}

export interface SampleBook {
  title: string
  author: string
  presetCoverId: number
  notes: SampleNote[]
  /** Names in the manifest of the sample pages. Each becomes a note with a photo. */
  pageNames?: string[]
}

/** Public-domain quotations. The page numbers belong to no particular edition. */
export const SAMPLE_BOOKS: SampleBook[] = [
  {
    title: "Middlemarch",
    author: "George Eliot",
    presetCoverId: 5,
    notes: [
      {
        page: 734,
        excerptText: "What do we live for, if it is not to make life less difficult to each other?",
        thoughtText: "The whole novel in one line",
        tags: ["life"],
      },
    ],
  },
  {
    title: "Self-Reliance",
    author: "R. W. Emerson",
    presetCoverId: 11,
    notes: [
      {
        page: 14,
        excerptText: "A foolish consistency is the hobgoblin of little minds",
        thoughtText: "Only the foolish kind",
      },
    ],
  },
  {
    title: "On Liberty",
    author: "John Stuart Mill",
    presetCoverId: 4,
    notes: [
      {
        page: 67,
        excerptText: "He who knows only his own side of the case, knows little of that.",
        thoughtText: "Argue the other side first",
        tags: ["thinking"],
      },
    ],
  },
  {
    title: "Frankenstein",
    author: "Mary Shelley",
    presetCoverId: 7,
    notes: [
      {
        page: 102,
        excerptText:
          "Life, although it may only be an accumulation of anguish, is dear to me, and I will defend it.",
        tags: ["life"],
      },
    ],
  },
  {
    title: "Persuasion",
    author: "Jane Austen",
    presetCoverId: 9,
    notes: [
      {
        page: 237,
        excerptText: "I am half agony, half hope.",
        thoughtText: "Written while he listens",
      },
    ],
  },
  {
    title: "论语",
    author: "孔子",
    presetCoverId: 1,
    notes: [
      {
        page: 1,
        excerptText: "学而时习之，不亦说乎？",
        thoughtText: "读书之后要回顾",
        tags: ["学习"],
      },
      {
        page: 18,
        excerptText: "学而不思则罔，思而不学则殆。",
        thoughtText: "摘录和想法缺一不可",
        tags: ["学习"],
      },
    ],
  },
  {
    title: "Moby-Dick",
    author: "Herman Melville",
    presetCoverId: 2,
    notes: [
      {
        page: 61,
        excerptText: "It is not down in any map; true places never are.",
        thoughtText: "Compare [[Walden]]",
        tags: ["travel"],
      },
    ],
  },
  {
    title: "Walden",
    author: "Henry D. Thoreau",
    presetCoverId: 3,
    pageNames: ["english-highlight"],
    notes: [
      {
        page: 8,
        excerptText: "The mass of men lead lives of quiet desperation.",
        thoughtText: "Is resignation a choice?",
        tags: ["work"],
      },
      {
        page: 31,
        excerptText:
          "the cost of a thing is the amount of what I will call life which is required to be exchanged for it",
        thoughtText: "Price things in hours",
        tags: ["work", "life"],
      },
      {
        page: 91,
        excerptText: "Our life is frittered away by detail.",
        thoughtText: "Which details can go?",
        tags: ["simplicity"],
      },
    ],
  },
]
