import type { ChineseCatalog } from "../catalog"
import type { capture as english } from "../en/capture"

export const capture: ChineseCatalog<typeof english> = {
  cameraFailed: "无法打开相机。请重试，或从相册选择照片。",
  libraryFailed: "无法打开相册，请重试。",
  recoveryFailed: "上一张照片未能恢复，请重新拍摄。",
  noSpace: "手机空间不足，无法再添加照片。请清理后重试。",
  unwritable: {
    title_other: "有 {{count}} 张照片未能保存",
    message_other: "手机空间可能不足，请清理后重试。照片会一直保留，除非你选择不再保留。",
  },
  unreadable: {
    title_other: "有 {{count}} 张照片无法读取",
    titleInBatch_other: "第 {{positions}} 张照片无法读取",
    message_other: "照片可能已损坏，或本机不支持其格式。",
  },
  unsaved: {
    title_other: "{{bookTitle, quoted}}有 {{count}} 张照片尚未保存",
    newBookTitle: "新书的照片尚未保存",
    page_other: "照片还未生成笔记。",
    addition_other: "照片还未添加到笔记。",
    cover_other: "照片还未保存为封面。",
    resume: "继续",
    discard: "不再保留",
    later: "下次再说",
  },
  denied: {
    title: "Margent 无法使用相机",
    message: "相机权限已关闭。请在系统设置中开启后拍摄书页，或选择已有的照片。",
    openSettings: "打开设置",
    chooseFromLibrary: "从相册选择",
  },
  noteSaved: "笔记已保存",
  notesSaved_other: "已保存 {{count}} 条笔记",
  nextPage: "拍下一页",
  import: {
    title: "导入 {{photoCount}} 张照片",
    message: "每张照片生成一条笔记，摘录区域之后仍可修改。",
    useDetected: "全部使用检测到的划线",
    reviewEach: "逐张确认",
    progress: "正在导入第 {{position}} 张，共 {{total}} 张",
  },
}
