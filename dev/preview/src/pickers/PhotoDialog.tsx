import type { MemoryFile } from "@margent/stand-ins/memoryFile"
import type { PhotoRequest } from "@margent/stand-ins/photoPicker"
import { type ReactNode, useState } from "react"

import { DiskFileInput, showPickerDialog } from "./PickerDialog"
import { readSamplePhoto, SAMPLE_PHOTOS, type SamplePhoto } from "./samplePhotos"

const TITLE_BY_SOURCE = { camera: "Camera", library: "Photo library" }

interface PhotoGridProps {
  maxCount: number
  onSelect: (photos: Promise<MemoryFile[]>) => void
}

function PhotoGrid({ maxCount, onSelect }: PhotoGridProps): ReactNode {
  const [selection, setSelection] = useState<SamplePhoto[]>([])
  const isMultiple = maxCount > 1

  function submitSamples(samples: SamplePhoto[]): void {
    onSelect(Promise.all(samples.map(readSamplePhoto)))
  }

  function selectSample(sample: SamplePhoto): void {
    if (!isMultiple) submitSamples([sample])
    else if (selection.includes(sample)) setSelection(selection.filter(item => item !== sample))
    else if (selection.length < maxCount) setSelection([...selection, sample])
  }

  return (
    <>
      <div className="picker-grid">
        {SAMPLE_PHOTOS.map(sample => (
          <button
            key={sample.fileName}
            aria-pressed={isMultiple ? selection.includes(sample) : undefined}
            onClick={() => selectSample(sample)}
          >
            <img src={sample.url} alt="" />
            {sample.title}
            {selection.includes(sample) && <b aria-hidden>{selection.indexOf(sample) + 1}</b>}
          </button>
        ))}
      </div>
      {selection.length > 0 ? (
        <button className="picker-button picker-submit" onClick={() => submitSamples(selection)}>
          Use {selection.length} selected
        </button>
      ) : (
        <DiskFileInput
          label={isMultiple ? "Choose photos from disk" : "Choose a photo from disk"}
          accept="image/*"
          isMultiple={isMultiple}
          onSelect={onSelect}
        />
      )}
    </>
  )
}

export async function promptForPhotos({ source, maxCount }: PhotoRequest): Promise<MemoryFile[]> {
  const photos = await showPickerDialog<MemoryFile[]>(TITLE_BY_SOURCE[source], submitResult => (
    <PhotoGrid maxCount={maxCount} onSelect={submitResult} />
  ))
  return photos ?? []
}
