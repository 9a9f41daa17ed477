import type { ChineseCatalog } from "../catalog"
import type { exporting as english } from "../en/exporting"

export const exporting: ChineseCatalog<typeof english> = {
  copy: "复制",
  export: "导出",
  share: "分享",
  shareFile: "分享 .md 文件",
  copyToClipboard: "复制到剪贴板",
  searchResults: "搜索结果",
  title_other: "导出 {{count}} 条笔记",
  skipped_other: "已跳过 {{count}} 条空笔记",
  guessed_other: "有 {{count}} 个页码是推测的",
  nothingToExport: "没有可导出的内容",
  noText_other: "这 {{count}} 条笔记还是空的，请先添加摘录或想法。",
  preview: "Markdown 预览",
  showMore: "显示更多（还有 {{hiddenCount}} 条）",
  copied_other: "已复制 {{count}} 条笔记",
  copyFailed: "无法复制到剪贴板，请改为分享文件。",
  shareFailed: "无法分享文件。请确认手机还有存储空间，然后重试。",
  unsaved: {
    title_other: "{{count}} 条笔记有未保存的更改",
    message: "只有已保存的文字会被导出。未包含的更改仍会留在笔记中。",
    save: "保存并继续",
    omit: "不包含这些更改",
  },
}
