import type { ChineseCatalog } from "../catalog"
import type { notes as english } from "../en/notes"

export const notes: ChineseCatalog<typeof english> = {
  capture: "拍书页",
  importPhotos: "导入照片",
  typeNote: "手动输入笔记",
  shortLabels: { type: "输入", import: "导入", scan: "连拍" },
  empty: {
    title: "还没有笔记，拍一页吧",
    message: "把书摊平，连同页边一起拍下整页。",
  },
  select: "选择",
  selectAll: "全选",
  selectNone: "全不选",
  selectedCount: "已选 {{selectedCount}} 条",
  delete: {
    question_other: "删除 {{count}} 条笔记？",
    message: "文字和照片将从这部手机中删除。笔记库文件不受影响。",
    done_other: "已删除 {{count}} 条笔记",
  },
  move: {
    action: "移动",
    title: "移到另一本书",
    noOtherBook: "目前只有这一本书。请先在书架上添加另一本。",
    done: "已移到{{title, quoted}}",
  },
  merge: {
    action: "合并",
    question: "将 {{noteCount}} 条笔记合并为一条？",
    message: "文字按页码顺序连接，所有标签和照片都会保留。",
    done: "笔记已合并",
    undo: "撤销合并",
    undone: "已撤销合并",
    tooFewNotes: "请至少选择两条笔记。",
    tooManyImages: "每条笔记最多 {{limit}} 张照片，所选笔记的照片超出了上限。",
    unrecognizedNote: "其中有笔记尚未识别。请先识别或手动输入文字，再合并。",
    unfinishedJob: "其中有笔记仍在识别，请等识别完成后再合并。",
  },
  split: {
    action: "按段落拆分笔记",
    done: "已拆分为 {{noteCount}} 条笔记",
    undo: "撤销拆分",
    undone: "已撤销拆分",
    onePassage: "这条笔记只有一段。请在摘录中需要拆分的位置插入空行。",
    undecidedText: "请先保存更改并选定待确认的文字，再拆分。",
    unfinishedJob: "这条笔记仍在识别，请等识别完成后再拆分。",
  },
  join: { offer: "这段文字接续到下一页", action: "连接", decline: "不连接" },
  undo: { action: "撤销", changed: "笔记此后已有更改，无法撤销。" },
}
