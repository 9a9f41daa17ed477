import type { ChineseCatalog } from "../catalog"
import type { common as english } from "../en/common"

export const common: ChineseCatalog<typeof english> = {
  back: "返回",
  cancel: "取消",
  close: "关闭",
  delete: "删除",
  discard: "放弃更改",
  edit: "编辑",
  moreOptions: "更多选项",
  save: "保存",
  tryAgain: "重试",
  page: "第 {{page}} 页",
  noPage: "无页码",
  invalidPage: "请输入 1 到 9999 之间的页码，也可以写成 xiv 或 12-13。",
  noteCount_other: "{{count}} 条笔记",
  writeFailed: "未能保存。请确认手机还有可用空间，然后重试。",
  tabs: { bookshelf: "书架", search: "搜索", settings: "设置" },
  screenError: {
    title: "此页面出了点问题",
    message: "你的书和笔记都完好无损。",
  },
  databaseError: {
    title: "无法打开你的书库",
    message:
      "没有任何内容被更改或删除。请清理手机空间后重试。请勿卸载 Margent，否则笔记会一并删除。",
  },
  databaseTooNew: {
    title: "请更新 Margent 以打开书库",
    message: "书库由更新版本的应用保存。没有任何内容被更改或删除。",
  },
}
