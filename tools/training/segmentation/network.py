"""The page segmentation network: a small U-Net with its input normalization."""

import torch
from torch import Tensor, nn
from torch.nn import functional

# list_samples checks this order against that of the generator's labels.
MAP_NAMES = (
    "print",
    "handwriting",
    "handwritingLine",
    "highlightedText",
    "underline",
    "underlinedText",
    "marginMark",
    "enclosure",
    "page",
)
# Keeps the sensor noise of a dark desk from being amplified into strokes, in 8-bit levels.
MIN_PAPER_LEVEL = 40.0
INITIAL_LOGIT = -3.5


def create_convolution(
    in_channels: int, out_channels: int, size: int = 3, stride: int = 1
) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(in_channels, out_channels, size, stride, padding=(size - 1) // 2, bias=False),
        nn.BatchNorm2d(out_channels, momentum=0.02),
        nn.ReLU(inplace=True),
    )


def create_level(in_channels: int, out_channels: int, depth: int) -> nn.Module:
    """Returns `depth` convolutions, the first of which halves the resolution."""
    return nn.Sequential(
        create_convolution(in_channels, out_channels, stride=2),
        *(create_convolution(out_channels, out_channels) for _ in range(depth - 1)),
    )


def estimate_paper_color(image: Tensor) -> Tensor:
    """Returns each channel's brightest level within about 80 px, at 1/32 of the resolution."""
    brightest = functional.max_pool2d(functional.avg_pool2d(image, 4), 8)
    dilated = functional.max_pool2d(brightest, 5, stride=1, padding=2)
    smoothed = functional.avg_pool2d(dilated, 3, stride=1, padding=1, count_include_pad=False)
    return smoothed.clamp(min=MIN_PAPER_LEVEL)


def upsample_features(features: Tensor) -> Tensor:
    upsampled: Tensor = functional.interpolate(features, scale_factor=2)
    return upsampled


class SegmentationNetwork(nn.Module):
    """Maps RGB levels [N, 3, H, W] to logits [N, maps, H/2, W/2]. H and W are multiples of 32."""

    def __init__(self) -> None:
        super().__init__()
        # The number in a name is the stride at which the module works.
        self.encode_2 = create_convolution(3, 16, size=4, stride=2)
        self.encode_4 = create_level(16, 32, depth=2)
        self.encode_8 = create_level(32, 64, depth=2)
        self.encode_16 = create_level(64, 80, depth=3)
        self.encode_32 = create_level(80, 80, depth=2)
        self.encode_paper = create_convolution(3, 80, size=1)
        self.decode_32 = create_convolution(80, 80)
        self.decode_16 = create_convolution(80, 64)
        self.decode_8 = create_convolution(64, 32)
        self.decode_4 = create_convolution(32, 32)
        # Four outputs per map and position cost less than a decoder level at stride 2.
        self.classify = nn.Conv2d(32, 4 * len(MAP_NAMES), 1)
        assert self.classify.bias is not None
        nn.init.constant_(self.classify.bias, INITIAL_LOGIT)

    def forward(self, image: Tensor) -> Tensor:
        paper = estimate_paper_color(image)
        gain = functional.interpolate(1 / paper, scale_factor=8, mode="bilinear")
        contrast = image * functional.interpolate(gain, scale_factor=4) - 1

        features_4 = self.encode_4(self.encode_2(contrast))
        features_8 = self.encode_8(features_4)
        features_16 = self.encode_16(features_8)
        features = self.decode_32(self.encode_32(features_16) + self.encode_paper(paper.log()))
        features = self.decode_16(upsample_features(features) + features_16)
        features = self.decode_8(upsample_features(features) + features_8)
        features = self.decode_4(upsample_features(features) + features_4)
        return functional.pixel_shuffle(self.classify(features), 2)


class ByteInterface(nn.Module):
    """The exported graph: RGB bytes [1, H, W, 3] in, each map's probabilities times 255 out."""

    def __init__(self, network: SegmentationNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, pixels: Tensor) -> tuple[Tensor, ...]:
        logits = self.network(pixels.permute(0, 3, 1, 2).float())
        return torch.split((torch.sigmoid(logits) * 255).to(torch.uint8), 1, dim=1)
