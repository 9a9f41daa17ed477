import type { ChineseCatalog } from "../catalog"
import type { recognition as english } from "../en/recognition"

export const recognition: ChineseCatalog<typeof english> = {
  notNow: "暂不",
  consent: {
    title: "要识别照片中的文字吗？",
    message:
      "为了读取划线和手写内容，Margent 会把书页照片、你标出的区域和一个随机安装 ID 发送到 {{server}}。服务器不会保留任何内容。\n\n你也可以手动输入笔记，之后随时可在“设置”中更改。",
    allow: "允许识别",
  },
  noServer: {
    title: "尚未设置识别服务器",
    message:
      "Margent 需要通过服务器读取照片中的文字。它可以运行在你自己的电脑上。没有服务器时，可以手动输入文字。",
    open: "设置服务器",
  },
  pendingNotes: {
    title_other: "要识别之前的 {{count}} 条笔记吗？",
    message_other: "笔记的照片将发送到你的服务器。你输入过的内容保持不变。",
    recognize_other: "识别 {{count}} 条笔记",
    started: "识别将在后台进行",
  },
  status: {
    recognizing: "正在识别",
    waiting: "等待连接",
    conflict: "有两个版本 · 请选择",
    suggestion: "识别结果待确认",
    unsaved: "有未保存的更改",
    changed: "追加后有改动",
    appended: "已完成 · 已存入笔记库",
    notRecognized: "未识别",
    noText: "没有文字",
    done: "已完成",
  },
  failure: {
    unreachable: "失败 · 无法连接服务器",
    timeout: "失败 · 服务器响应超时",
    notMargent: "失败 · 服务器不在当前网络",
    serverError: "失败 · 服务器出了问题",
    invalidInput: "失败 · 无法读取照片",
    rateLimited: "失败 · 一次提交的页数过多",
    refused: "失败 · 请检查服务器地址",
    missingFile: "失败 · 照片或区域已丢失",
    storageError: "失败 · 请检查手机存储空间",
    unknown: "识别失败",
  },
  emptyResult: {
    excerpt: "此区域未发现文字",
    thought: "未发现手写内容",
    detect: "未发现划线内容",
  },
  failedNotes_other: "{{count}} 条笔记未能识别",
  retryAll: "全部重试",
}
