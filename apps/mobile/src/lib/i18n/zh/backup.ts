import type { ChineseCatalog } from "../catalog"
import type { backup as english } from "../en/backup"

export const backup: ChineseCatalog<typeof english> = {
  title: "你的书库",
  bookCount_other: "{{count}} 本书",
  counts: "{{books}}，{{notes}}",
  noBooks: "还没有书",
  addBookFirst: "还没有可备份的内容，请先添加一本书。",
  noBackup: "尚未备份。备份后，即使手机丢失或更换，笔记也能找回。",
  lastBackup: "上次备份：{{date, datetime(dateStyle: medium)}}",
  done: "完成",
  backup: {
    action: "备份",
    running: "正在备份书库",
    hint: "请不要离开 Margent。完成后可选择文件的保存位置。",
    canceled: "已取消备份",
    failed: "未能备份",
  },
  ready: {
    title: "备份文件已生成",
    message: "请把它保存到这部手机以外的地方，例如云盘或电脑。",
    save: "保存文件",
  },
  shared: {
    title: "备份保存好了吗？",
    message: "Margent 无法得知文件是否送达，请到接收的位置确认。",
    confirm: "已保存",
    deny: "还没有",
  },
  saved: "备份已保存",
  restore: {
    action: "从备份恢复",
    running: "正在恢复备份",
    hint: "请不要离开 Margent。整个备份检查无误后才会写入书库。",
    canceled: "已取消恢复，书库没有任何改动。",
    failed: "未能恢复",
  },
  missingFiles: {
    title_other: "已备份，但缺少 {{count}} 张图片",
    message: "这些图片已不在本机上。所有笔记和其余图片都已备份。",
  },
  summary: {
    title: "备份已恢复",
    addedBookCount_other: "新增 {{count}} 本书",
    addedNoteCount_other: "新增 {{count}} 条笔记",
    updatedBookCount_other: "更新 {{count}} 本书",
    updatedNoteCount_other: "更新 {{count}} 条笔记",
    mergedNoteCount_other: "{{count}} 条笔记已并入其他笔记",
    conflicts_other: "{{count}} 条笔记的文字有两个版本，在你选择之前都会保留。所在的书：",
    otherBooks_other: "另外 {{count}} 本书",
    openConflict_other: "打开笔记",
  },
  unchanged: {
    title: "书库已是最新",
    message: "此备份完好。其中的内容书库里都已存在，或已有更新的版本。",
  },
  failure: "{{reason}}书库没有任何改动。",
  errors: {
    notBackup: "此文件不是 Margent 备份。请选择通过“备份”生成的 .zip 文件。",
    truncated: "此备份不完整。请重新下载或复制后再试。",
    corrupt: "此备份已损坏。请尝试它的其他副本，或更早的备份。",
    unsupportedZip:
      "此压缩包设有密码，或使用了 Margent 不支持的压缩方式。请选择原始备份，或用标准设置重新压缩。",
    newerVersion: "此备份来自更新版本的 Margent。请更新应用后再试。",
    unsafePath: "此压缩包中有文件指向包外的位置，并不安全。请选择原始备份。",
    backupTooLarge: "此文件解压后超出了备份的上限：总计 32 GB，单个笔记文件 100 MB。",
    libraryTooLarge: "一个备份最多容纳 32 GB 和 150,000 个文件。请移除不再需要的照片后重试。",
    diskFull: "手机可用空间不足。请清理空间后重试。",
    unknown: "无法读取或写入文件。请确认手机还有可用空间，然后重试。",
  },
}
