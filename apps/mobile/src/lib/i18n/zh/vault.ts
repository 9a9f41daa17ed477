import type { ChineseCatalog } from "../catalog"
import type { vault as english } from "../en/vault"

export const vault: ChineseCatalog<typeof english> = {
  title: "笔记库",
  introduction: "笔记会追加到 Markdown 文件的末尾，例如 Obsidian 笔记库里的文件。",
  defaultFile: "默认文件",
  noFile: "未选择文件",
  usesDefaultFile: "使用默认文件",
  writtenToday: "今天写入",
  writtenOn: "{{date, datetime(dateStyle: medium)}}写入",
  allBooks: "全部 {{bookCount}} 本书",
  bookFiles: "每本书的文件",
  chooseFile: "选择文件",
  chooseFileFor: "选择文件：{{title}}",
  working: "正在处理文件",
  testAppend: "测试追加",
  testAppended: "已在 {{fileName}} 中添加一行测试内容",
  removeChoice: "不再使用此文件",
  choiceRemoved: "已取消选择，文件本身不受影响。",
  notMarkdown: "请选择 Markdown 文件，文件名以 .md 或 .markdown 结尾。",
  pickFailed: "Margent 无法获得该文件的长期写入权限，请选择其他文件。",
  append: "追加到笔记库",
  appending: "正在追加…",
  appendNewShort_other: "追加 {{count}} 条",
  appendNew_other: "追加 {{count}} 条新笔记",
  appendsTo: "添加到 {{fileName}} 的末尾",
  appendsAfterChoice: "下一步选择文件",
  appended_other: "已将 {{count}} 条笔记追加到 {{fileName}}",
  unavailable: {
    title: "安装正式应用后才能追加",
    message: "Expo Go 无法保留笔记库的访问权限。你可以改为把笔记分享为文件。",
  },
  unfinished: {
    title_other: "{{count}} 条笔记仍在识别",
    message: "之后识别出的文字不会写入文件。",
    confirm: "仍然追加",
  },
  conflicts: {
    title_other: "{{count}} 条笔记的文字有两个版本",
    message: "备份中的版本不会写入文件。如需先选择，请打开笔记。",
  },
  repeated: {
    title_other: "{{count}} 条笔记已经追加过",
    message: "再次追加会多出一份，原来的那份保持不变。",
    onlyNew_other: "只追加 {{count}} 条新笔记",
    allAgain: "全部重新追加",
    again: "再次追加",
  },
  unconfirmed: {
    title: "之前的一次追加被中断了",
    message_other: "有 {{count}} 条笔记可能已经写入 {{fileName}}。请先查看文件，再做选择。",
    complete: "都已在文件里",
  },
  failures: {
    accessLost: {
      title: "请重新选择文件",
      message: "Margent 无法写入 {{fileName}}。它可能已被移动、删除或设为只读。",
    },
    notUtf8: {
      title: "文件不是 UTF-8 编码",
      message:
        "{{fileName}} 使用 UTF-16、GBK 等其他编码，追加后会出现乱码。请将它另存为 UTF-8，或选择其他文件。",
    },
    tooLarge: {
      title: "文件太大",
      message: "{{fileName}} 超过了 {{limit}} MB，请选择其他文件。",
    },
    writeFailed: {
      title: "上次写入未完成",
      message: "写入 {{fileName}} 时中断了。请确认手机还有存储空间，然后重试。内容不会重复添加。",
    },
  },
}
