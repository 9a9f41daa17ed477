import type { ChineseCatalog } from "../catalog"
import type { guide as english } from "../en/guide"

export const guide: ChineseCatalog<typeof english> = {
  title: "使用指南",
  open: "查看指南",
  notice: {
    noServer: {
      title: "识别文字需要服务器",
      message: "它运行在你自己的电脑上。在此之前，可以手动输入笔记。",
    },
    hasServer: {
      title: "照片由服务器识别",
      message: "本应用使用 {{server}}，首次发送照片前会先征得你的同意。",
    },
  },
  recognition: {
    title: "识别需要什么",
    noServer:
      "笔记只保存在这部手机上，但识别照片需要一台 Margent 服务器。它不保留任何内容，未经你同意也不会收到照片。没有服务器时，可以手动输入文字。搭建方法如下：",
    hasServer:
      "笔记只保存在这部手机上。照片由 {{server}} 识别，它不保留任何内容，未经你同意也不会收到照片。离线时拍下的书页，会在联网后自动识别。",
    change: "更换服务器",
  },
  server: {
    title: "搭建自己的服务器",
    computer:
      "准备一台 Linux 电脑或 Apple 芯片的 Mac，与手机连接同一个 Wi-Fi，装好 Node.js，并取得 Margent 的源代码。",
    start: "在源代码文件夹中启动服务器。首次启动会下载识别模型。",
    scan: "扫描它显示的二维码，然后保存地址。",
  },
  note: {
    title: "从书页到笔记",
    capture: "在书上划线，在旁边写下想法，再把整页连同页边一起拍下来。",
    confirm: "Margent 会选中你划线的内容。点按或涂抹即可调整，然后确认。",
    correct: "打开笔记校对。黄色是作者的话，蓝色是你的想法。",
    export: "分享一段摘录，把笔记导出为 Markdown，或追加到 Obsidian 等笔记库。",
  },
  sample: {
    open: "看一条示例笔记",
    title: "书架上有一条示例笔记",
    message: "它不会自动进入你的笔记库。",
    remove: "移除示例",
    removeShort: "移除",
    removeQuestion: "要移除示例笔记吗？",
    removeMessage: "你对它的修改会一并删除，你自己的笔记不受影响。",
    removed: "已移除示例",
  },
}
