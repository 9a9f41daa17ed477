import type { LucideIcon } from "lucide-react-native"
import Check from "lucide-react-native/icons/check"
import CheckCheck from "lucide-react-native/icons/check-check"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleDashed from "lucide-react-native/icons/circle-dashed"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Copy from "lucide-react-native/icons/copy"
import FileDiff from "lucide-react-native/icons/file-diff"
import Info from "lucide-react-native/icons/info"
import Loader from "lucide-react-native/icons/loader"
import Pencil from "lucide-react-native/icons/pencil"
import ScanText from "lucide-react-native/icons/scan-text"

import type { BadgeVariant } from "@/components/ui/Badge"
import type { NoteStatus } from "@/lib/recognition/status"

export interface StatusAppearance {
  icon: LucideIcon
  variant: BadgeVariant
}

export const STATUS_APPEARANCES: Record<NoteStatus["state"], StatusAppearance> = {
  recognizing: { icon: Loader, variant: "excerpt" },
  waiting: { icon: CloudOff, variant: "neutral" },
  failed: { icon: CircleAlert, variant: "destructive" },
  conflict: { icon: Copy, variant: "thought" },
  suggestion: { icon: ScanText, variant: "thought" },
  unsaved: { icon: Pencil, variant: "thought" },
  changed: { icon: FileDiff, variant: "neutral" },
  appended: { icon: CheckCheck, variant: "quiet" },
  notRecognized: { icon: CircleDashed, variant: "neutral" },
  noText: { icon: Info, variant: "neutral" },
  done: { icon: Check, variant: "quiet" },
}
