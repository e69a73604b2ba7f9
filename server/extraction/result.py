"""The values that extraction returns. This package imports nothing from Django."""

from dataclasses import dataclass

UNCERTAIN_CONFIDENCE_THRESHOLD = 0.8


@dataclass(frozen=True)
class Region:
    """A rectangle on the page as it is displayed, in fractions of the page's size, from the top left corner."""

    page_index: int
    x: float
    y: float
    width: float
    height: float


@dataclass(frozen=True)
class ExtractedField:
    """One value. A date is a YYYY-MM-DD string, and confidence is in the range 0 to 1."""

    value: str
    confidence: float
    region: Region

    @property
    def is_uncertain(self) -> bool:
        return self.confidence < UNCERTAIN_CONFIDENCE_THRESHOLD


@dataclass(frozen=True)
class ExtractionResult:
    number: ExtractedField | None = None
    issue_date: ExtractedField | None = None
    expiry_date: ExtractedField | None = None
    authority: ExtractedField | None = None
    holder_name: ExtractedField | None = None
    never_expires: bool = False
