import type { ChineseCatalog } from "../catalog"
import type { wordCheck as english } from "../en/wordCheck"

export const wordCheck: ChineseCatalog<typeof english> = {
  title: "核对字词",
  action_other: "核对 {{count}} 处字词",
  blockAction_other: "核对 {{count}} 处字词：{{wordList}}",
  listSeparator: "、",
  remaining_other: "{{count}} 处待核对",
  position: "第 {{position}}/{{total}} 处",
  replaceWith: "改为 {{alternative}}",
  noAlternatives: "没有其他候选",
  type: "输入",
  remove: "删除",
  keep: "保留",
  inputLabel: "照片中的字词",
  discardTitle: "要放弃已输入的内容吗？",
  undo: "撤销",
  undoOutdated: "笔记此后已有更改，无法撤销这一步。",
  skip: "跳过这一处",
  editNote: "编辑整条笔记",
  done: "完成",
  finished: { title: "已全部核对", message: "你的更改已保存。" },
  skipped: {
    title_other: "跳过了 {{count}} 处",
    message: "跳过的字词会保留标记，不核对也可以导出。",
  },
  unreadable: {
    badge: "有无法识别的语言",
    message: "这一页有 Margent 不支持的语言文字，请手动输入这部分。",
  },
}
