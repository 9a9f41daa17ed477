import type { ChineseCatalog } from "../catalog"
import type { search as english } from "../en/search"

export const search: ChineseCatalog<typeof english> = {
  label: "搜索笔记",
  placeholder: "字词、标签、书名或作者",
  clear: "清除搜索",
  recentNotes: "最近的笔记",
  resultCount_other: "找到 {{count}} 条笔记",
  noResults: {
    title: "没有找到笔记",
    wordHint: "请检查是否有错字，或减少关键词。",
    tagHint: "试试减少关键词，或取消某个筛选条件。",
  },
  noStars: {
    title: "还没有加星标的笔记",
    message: "在笔记或阅读视图中点一下星标，就能在这里找到它。",
  },
  noNotes: {
    title: "还没有可搜索的内容",
    message: "有了笔记之后，凭记得的一个词就能在这里找到它。",
  },
}
