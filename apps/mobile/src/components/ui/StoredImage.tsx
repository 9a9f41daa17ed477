import { Image, type ImageContentFit } from "expo-image"
import ImageOff from "lucide-react-native/icons/image-off"
import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"

import { useLibrary } from "@/lib/library/LibraryContext"

import { Icon } from "./Icon"

interface StoredImageProps {
  /** A FileStore path. */
  path: string
  /** Omit it for a decorative image. */
  label?: string
  contentFit?: ImageContentFit
  /** Decodes every pixel, and not only as many as the view has. */
  isZoomable?: boolean
  blurRadius?: number
  /** Shown if the file is missing or unreadable. */
  placeholder?: ReactNode
}

/** An image from app storage that fills its parent. */
export function StoredImage({
  path,
  label = "",
  contentFit = "cover",
  isZoomable = false,
  blurRadius,
  placeholder,
}: StoredImageProps): ReactNode {
  const { errorLog, files } = useLibrary()
  const [failedPath, setFailedPath] = useState<string | null>(null)

  if (failedPath === path || !files.hasFile(path)) {
    return (
      <View className="absolute inset-0 items-center justify-center bg-muted">
        {placeholder ?? <Icon icon={ImageOff} color="muted-foreground" />}
      </View>
    )
  }
  return (
    <Image
      source={{ uri: files.getUri(path) }}
      accessibilityLabel={label}
      contentFit={contentFit}
      allowDownscaling={!isZoomable}
      blurRadius={blurRadius}
      recyclingKey={path}
      // A disk cache would keep a copy after the reader deletes the image.
      cachePolicy="memory"
      onError={({ error: message }) => {
        errorLog.recordError("image.load", new Error(message))
        setFailedPath(path)
      }}
      style={StyleSheet.absoluteFill}
    />
  )
}
