/** A file of a Hugging Face repository of the PaddlePaddle organization. */
export interface ModelFile {
  /** Also the name of the file's directory inside the model directory. */
  repository: string
  revision: string
  name: string
  byteCount: number
  sha256: string
}

const TINY_DETECTOR = {
  repository: "PP-OCRv6_tiny_det_onnx",
  revision: "2ba1506c0380b8f0b03dd142459aac66d4421f6c",
}
const TINY_RECOGNIZER = {
  repository: "PP-OCRv6_tiny_rec_onnx",
  revision: "2612ab37152ae0a677521bae4e1e3d4fb4cf7c30",
}
const MEDIUM_RECOGNIZER = {
  repository: "PP-OCRv6_medium_rec_onnx",
  revision: "50c7eacafc52fa7bcf4194e8cd08e46f8558504b",
}

/** PP-OCRv6 by the PaddlePaddle team, Apache-2.0. */
export const STANDARD_MODEL_FILES: ModelFile[] = [
  {
    ...TINY_DETECTOR,
    name: "inference.onnx",
    byteCount: 1_780_590,
    sha256: "193bab7a04fca699a6c82e6abb5b81bdb28177f0abd4062552b04908dafb19f8",
  },
  {
    ...TINY_RECOGNIZER,
    name: "inference.onnx",
    byteCount: 4_462_639,
    sha256: "9ef676d6ed3c88256a2d92c640c44f25b0c40947e111b14b8be8f594091563e6",
  },
  {
    ...TINY_RECOGNIZER,
    name: "inference.yml",
    byteCount: 55_571,
    sha256: "66170210bad538e83fff3c4a3867e547d6bf20b50d64b20347c4b913f3034ea1",
  },
  {
    ...MEDIUM_RECOGNIZER,
    name: "inference.onnx",
    byteCount: 76_554_979,
    sha256: "9c09abf0957f7968c7586464b7397b84ad2387a0497a351af40e9acc71b673ba",
  },
  {
    ...MEDIUM_RECOGNIZER,
    name: "inference.yml",
    byteCount: 150_580,
    sha256: "991b700facf5b50a7de193468207d5f4255b538dde0d312ae3b7c7a9b6873129",
  },
]
