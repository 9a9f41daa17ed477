import type { ChineseCatalog } from "../catalog"
import type { sharing as english } from "../en/sharing"

export const sharing: ChineseCatalog<typeof english> = {
  action: "分享摘录",
  title: "分享这段摘录",
  passageChoice: "要分享的段落",
  allPassages: "全部",
  includeThought: "附上我的想法",
  copyText: "复制文字",
  shareText: "分享文字",
  shareImage: "分享图片",
  shortened: "内容太长，图片只显示到省略号处。复制或分享文字时仍是全文。",
  guessedPage: "页码是推测的。",
  copied: "已复制摘录",
  noExcerpt: "这条笔记还没有可分享的摘录。",
  copyFailed: "无法复制到剪贴板，请改用“分享文字”。",
  textFailed: "无法分享文字。请重试，或改为复制。",
  imageFailed: "无法分享图片。请确认手机还有存储空间，然后重试。",
  thoughtLabel: "我的想法",
  labeledThought: "我的想法：{{thought}}",
  citation: { page: "第{{page}}页", pages: "第{{page}}页" },
}
