import type { ChineseCatalog } from "../catalog"
import type { camera as english } from "../en/camera"

export const camera: ChineseCatalog<typeof english> = {
  starting: "正在启动相机",
  torchOn: "打开补光灯",
  torchOff: "关闭补光灯",
  denied: {
    title: "Margent 无法使用相机",
    message: "相机权限已关闭。请在系统设置中开启后返回。",
  },
  failed: {
    title: "相机暂时不可用",
    message: "相机可能被其他应用占用。请关闭该应用后重试。",
  },
  scan: {
    label: "连拍",
    action: "连拍书页",
    hint: "请把页边也拍进去",
    empty: "每个有标记的书页拍一张，拍完后点“完成”。",
    shutter: "拍照",
    taking: "正在拍照",
    photo: "第 {{position}} 张照片",
    photoFailed: "这一页没有拍到，请再拍一次。",
    retake: "重拍",
    retakeLast: "重拍上一张",
    cancelRetake: "取消重拍",
    retakeHint: "请重新拍摄这一页",
    done: "完成",
    doneWithCount: "完成 · {{photoCount}}",
    continue: "继续拍摄",
    discardTitle_other: "不再保留这 {{count}} 张照片？",
  },
  server: {
    action: "扫描二维码",
    hint: "请将相机对准服务器启动时显示的二维码。",
    rejectionHint: "这个二维码不是 Margent 可用的服务器地址。请扫描服务器启动时显示的二维码。",
  },
  isbn: {
    action: "扫描条形码",
    hint: "请将相机对准封底的条形码。",
    rejectionHint: "这不是 ISBN 条形码。请找以 978 或 979 开头的条形码。",
  },
}
