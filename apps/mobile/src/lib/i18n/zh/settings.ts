import type { ChineseCatalog } from "../catalog"
import type { settings as english } from "../en/settings"

export const settings: ChineseCatalog<typeof english> = {
  about: {
    title: "关于",
    version: "版本",
    privacyPolicy: "隐私政策",
    linkFailed: "无法打开网页，网址为 {{url}}",
    credits: {
      title: "致谢",
      recognition: "文字识别",
      handwriting: "手写样本",
      wordLists: "词表",
      bookData: "图书信息与封面",
      typefaces: "字体",
      icons: "图标",
      framework: "开发框架",
    },
    errorLog: {
      share: "分享错误日志",
      hint: "用于反馈问题，不含笔记、书名或文件名。",
      empty: "尚未记录到任何错误，无需分享。",
      failed: "日志未能分享，请重试。",
    },
  },
  recognition: {
    title: "识别",
    consent: "识别照片中的文字",
    consentOn: "书页照片会发送到你的识别服务器，且不会被保留。",
    consentOff: "照片不会离开本机，笔记由你手动输入。",
    pendingNotes_other: "识别之前的 {{count}} 条笔记",
    handwritingLanguage: "手写语言",
    languages: { zh: "中文", en: "英文", mixed: "中英混合" },
  },
  appearance: {
    title: "外观",
    theme: "主题",
    themes: { system: "跟随系统", light: "浅色", dark: "深色" },
    language: "语言",
    languages: { system: "跟随系统", en: "English", zh: "简体中文" },
    dailyNote: "在书架上重温笔记",
    dailyNoteHint: "每天一条以前的摘录，不显示你的想法",
  },
  server: {
    title: "服务器",
    notSet: "尚未填写地址",
    address: "服务器地址",
    placeholder: "margent.example.com",
    hint: "此服务器用于识别书页照片和查找图书。如果它在你自己的网络中，请带上端口，例如 192.168.1.20:8787。",
    scanned: "尚未向此地址发送任何内容。确认是你的服务器后，请点“保存”。",
    test: "测试连接",
    useDefault: "使用默认服务器",
    remove: "移除此地址",
    discardTitle: "要放弃这个地址吗？",
    problem: {
      empty: "请输入服务器地址。",
      malformed: "请输入类似 margent.example.com 或 192.168.1.20:8787 的地址。",
      credentials: "地址中请不要包含用户名和密码。",
      insecure:
        "此地址需以 https:// 开头。http 仅适用于内网 IP 地址或 nas.local、nas.lan 等本地名称。",
    },
    status: {
      connected: "已连接",
      offline: "未联网",
      unreachable: "无法连接",
      notMargent: "不是 Margent 服务器",
      unhealthy: "尚未就绪",
      wrongPath: "路径有误",
      needsHttp: "此服务器使用 http",
      needsHttps: "此服务器使用 https",
      unencrypted: "此服务器未启用 https",
    },
    explanation: {
      connected: "此地址上的 Margent 服务器已响应。",
      offline: "请连接 Wi-Fi 或移动网络后再测试。",
      unreachable:
        "没有收到响应。请检查地址和端口，确认服务器正在运行，并已允许 Margent 访问本地网络。https 服务器的证书须受此手机信任。",
      notMargent: "响应来自其他服务。请检查地址和端口。",
      unhealthy: "服务器返回了错误。请稍后再测试。",
      wrongPath: "Margent 服务器不在此路径下。请删除或更正名称和端口之后的部分。",
      needsHttp: "此处有 Margent 服务器，但不支持 https。请让地址以 http:// 开头。",
      needsHttps: "此处有 Margent 服务器，但不支持 http。请让地址以 https:// 开头。",
      unencrypted:
        "此处的 Margent 服务器只支持 http，在公网上不安全。请为它配置 https，或改用内网地址。",
    },
  },
}
