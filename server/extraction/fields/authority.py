"""Select the issuing authority: from its label, or else from the organisations that the document names."""

import re
from collections.abc import Iterator, Sequence

from extraction.content import PageContent
from extraction.fields.candidates import TRAVEL_DOCUMENT_TYPES, Candidate, select_candidate, weigh_link
from extraction.fields.neighbours import find_continuation
from extraction.layout import Span
from extraction.result import ExtractedField
from extraction.text import UNREADABLE, collapse_whitespace, compact_text, is_latin
from extraction.vocabulary import contains_word, load_vocabulary

TRAVEL_LABEL_WEIGHTS = {"authority": 1.0, "issued_by": 1.0, "authority_place": 0.9, "issue_place": 0.9}
CERTIFICATE_LABEL_WEIGHTS = {"authority": 1.1, "issued_by": 1.05, "facility": 0.55}
STATE_DOCUMENT_WEIGHTS = {"administrations": 0.92, "ministries": 0.75, "facilities": 0.5}
FACILITY_DOCUMENT_WEIGHTS = {"administrations": 0.88, "ministries": 0.65, "facilities": 0.92}
STATE_DOCUMENT_TYPES = ("coc", "coe", "seaman_book", "visa")
MIN_UNLABELLED_CONFIDENCE = 0.85


def select_authority(
    pages: Sequence[PageContent], document_type: str, holder_name: ExtractedField | None
) -> ExtractedField | None:
    if document_type in TRAVEL_DOCUMENT_TYPES:
        data_pages = [page for page in pages if page.mrz] or pages
        candidates = [found for page in data_pages for found in find_labelled_authorities(page, TRAVEL_LABEL_WEIGHTS)]
        if not candidates and document_type == "passport":
            candidates = [found for page in data_pages for found in find_authority_beside_dates(page, holder_name)]
            candidates += [found for page in data_pages for found in find_passport_issuers(page)]
        if candidates or document_type == "passport":
            return select_candidate(candidates)
    weights = dict(CERTIFICATE_LABEL_WEIGHTS)
    if document_type == "coe":
        # On an endorsement, "issued by" usually names the state that issued the endorsed certificate.
        weights["issued_by"] = 0.6
    if document_type == "seaman_book":
        weights["authority_place"] = 0.45
    candidates = [found for page in pages for found in find_labelled_authorities(page, weights)]
    return select_candidate(candidates + [found for page in pages for found in find_organisations(page, document_type)])


def format_authority(text: str) -> str:
    """Remove an article, the title of its head, a bracketed abbreviation and the full stop of a sentence."""
    text = re.sub(r"(?i)^(?:the |kepala |head of (?:the )?)| ?\([^)]*\)?$", "", collapse_whitespace(text))
    # OCR often drops the space after a comma.
    text = re.sub(r",(?=[^\W\d])", ", ", text)
    # On a passport, the next numbered label can follow on the same line.
    text = re.sub(r"(?<=[A-Z.]{2}) \d\d?\.? \w[a-z].*", "", text)
    return re.sub(r"(?<=\w{4})\.$", "", text).strip(" ,;-")


def find_labelled_authorities(page: PageContent, weights: dict[str, float]) -> Iterator[Candidate]:
    for link in page.get_links(*weights):
        value = link.value
        has_translation = " / " in value.text
        is_prose = link.label.is_embedded and link.label.span.block is value.block
        if is_prose or (value.text[0].islower() and not has_translation):
            sentence = Span(value.page, value.block, value.start, len(value.block.text))
            names = [name for name in find_proper_names(sentence) if name.start - value.start <= len("the ")]
            if names and get_category(names[0].text):
                yield Candidate(format_authority(names[0].text), names[0], weigh_link(link, weights[link.label.kind]))
        elif len(compact_text(value.text)) >= 3 and link.cost < 2.6:
            value = select_language(value)
            # A second line that names an organisation too is the translation of the first.
            rest = [
                line for line in find_continuation(page, value) if not all(map(get_category, (value.text, line.text)))
            ]
            text = " ".join(line.text for line in (value, *rest))
            # A word such as "Administrator" on its own is a fragment of a name.
            is_fragment = " " not in text and not text.isupper() and get_category(text)
            yield Candidate(
                format_authority(text), value, weigh_link(link, 0 if is_fragment else weights[link.label.kind])
            )


def select_language(value: Span) -> Span:
    """Of a name in two languages, "A / B", return the more legible one in Latin script."""
    parts = [value.slice_text(*match.span()) for match in re.finditer(r"(?:^|(?<= / )).+?(?= / |$)", value.text)]
    latin_parts = [part for part in parts if is_latin(part.text) and UNREADABLE not in part.text]
    return max(latin_parts, key=lambda part: round(part.confidence, 1), default=value)


def find_passport_issuers(page: PageContent) -> Iterator[Candidate]:
    # The holder's employer can be a ministry too, but is printed with the name, above the dates.
    top = min((span.box.top - span.line_height for span in page.dates), default=float("inf"))
    for phrase in page.phrases:
        if phrase.box.center_y > top and contains_word(phrase.text, "organisations", "passport_issuers"):
            text = " ".join(line.text for line in (phrase, *find_continuation(page, phrase)))
            yield Candidate(format_authority(text), phrase, 0.75)


def find_authority_beside_dates(page: PageContent, holder_name: ExtractedField | None) -> Iterator[Candidate]:
    """On a passport with unreadable labels, the authority is the only text in capitals level with the last dates."""
    if page.mrz is None or len(page.dates) < 2:
        return
    dates = sorted(page.dates, key=lambda span: span.box.top)[-2:]
    if any(page.mrz.birth_date in page.dates[span].interpretations for span in dates):
        return
    top, left = min(span.box.top for span in dates), min(span.box.left for span in dates)
    name_words = holder_name.value.upper().split() if holder_name else []
    phrases = [
        phrase
        for phrase in page.phrases
        if top < phrase.box.center_y < page.mrz.expiry_span.box.top
        and phrase.box.left > left - phrase.line_height
        and phrase.text.isupper()
        and len(compact_text(phrase.text)) >= 4
        and phrase.confidence >= MIN_UNLABELLED_CONFIDENCE
        and not any(word in name_words for word in phrase.text.split())
        and not contains_word(phrase.text, "organisations", "stop_words")
        and ((link := page.get_link(phrase)) is None or link.cost > 1.5)
    ]
    if len(phrases) == 1:
        yield Candidate(format_authority(phrases[0].text), phrases[0], 0.6)


def get_category(text: str) -> str | None:
    categories = ("facilities", "administrations", "ministries")
    return next((category for category in categories if contains_word(text, "organisations", category)), None)


def find_proper_names(span: Span) -> Iterator[Span]:
    """Yield each run of capitalised words. A run continues on the next line only inside a sentence."""
    connector = "|".join(load_vocabulary("organisations")["connectors"])
    word = r"(?:[A-ZÀ-Þ]\w{0,3}\.(?:\w\.)*|[\"«“]?[A-ZÀ-Þ][\w'’-]*[\"»”]?|&)"
    separator = rf"(?:\s(?:(?:{connector})\s){{1,2}}| |,? (?=Inc|INC|Ltd|LTD)|\n(?=[^\n]* [a-z]{{4}}))"
    for match in re.finditer(rf"(?<!\w){word}(?:{separator}{word})*", span.text.replace("\t", "|")):
        yield span.slice_text(*match.span())


def find_organisations(page: PageContent, document_type: str) -> Iterator[Candidate]:
    weights = STATE_DOCUMENT_WEIGHTS if document_type in STATE_DOCUMENT_TYPES else FACILITY_DOCUMENT_WEIGHTS
    names = [
        name
        for block in page.blocks
        for name in find_proper_names(block)
        if get_category(name.text)
        and len(name.text.split()) > 1
        and not contains_word(name.text, "organisations", "stop_words")
        and not any(label.span.text == name.text for label in page.labels)
    ]
    first_value_top = min((link.value.box.top for link in page.links if link.cost < 1.5), default=float("inf"))
    for index, name in enumerate(names):
        weight = weights[get_category(name.text) or ""] - 0.05 * min(index, 3) - 0.1 * name.page.index
        if name.box.top > first_value_top:
            weight -= 0.08
        if is_mention(page, name):
            weight -= 0.35
        yield Candidate(format_authority(join_heading(page, name)), name, weight)


def is_mention(page: PageContent, name: Span) -> bool:
    """Whether the organisation only approved the issuer, or only held the course."""
    nearby_text = name.preceding_text[-45:] + name.text + name.following_text[:12]
    links = page.get_links("facility", "issued_by", "other_text")
    is_value = any(link.value.block is name.block and link.value.start <= name.start < link.value.end for link in links)
    return is_value or contains_word(nearby_text, "organisations", "mention_cues")


def join_heading(page: PageContent, name: Span) -> str:
    """Complete a heading that wraps before or after a connector, as in "Directorate General" "of Shipping"."""
    connectors = load_vocabulary("organisations")["connectors"]
    line = collapse_whitespace(name.text + name.following_text)
    # The place completes the name of a local office, as in "Shipping Master, Mumbai".
    if re.fullmatch(r", [A-Z]\w+\.?", name.following_text) and not name.preceding_text:
        return line
    for block in page.blocks:
        is_next_line = 0.5 < (block.box.center_y - name.box.center_y) / name.line_height < 1.7
        is_joined = line.split()[-1].lower() in connectors or block.text.split()[0].lower() in connectors
        is_short = len(line.split()) <= len(name.text.split()) + 2 and len(block.text.split()) <= 5
        is_heading = is_short and block.box.measure_horizontal_overlap(name.box) > 0
        if is_next_line and is_joined and is_heading and not re.match("(?i)the ", block.text):
            return f"{line} {block.text}"
    return name.text
