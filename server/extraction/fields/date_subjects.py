"""Tell a document's own dates from those of a document that it cites, such as the holder's passport."""

import re

from extraction.content import PageContent, mask_text
from extraction.layout import Span
from extraction.text import fold_text
from extraction.vocabulary import compile_word_list, load_vocabulary

# Penalties on a date's weight. The first is large enough to exclude the date.
NAMED_PENALTY = 0.7
SAME_SENTENCE_PENALTY = 0.3
SAME_SECTION_PENALTY = 0.07


def get_clause_start(span: Span) -> int:
    return max((match.end() for match in re.finditer(r"[a-z\d]{4}\.\s(?=[A-Z])|;", span.preceding_text)), default=0)


def calculate_subject_penalty(page: PageContent, span: Span, document_type: str) -> float:
    vocabulary = load_vocabulary("subjects")
    cited_subjects = vocabulary["cited_subjects"][document_type]
    link = page.get_link(span)
    anchor = link.label.span if link else span
    clause_start = get_clause_start(anchor)
    clause = fold_text(anchor.block.text[clause_start : anchor.end])
    mentions = [
        (match.end(), len(match[0]), subject)
        for subject in vocabulary["subjects"]
        for match in compile_word_list("subjects", subject).finditer(clause)
    ]
    if mentions:
        end, _, subject = max(mentions)
        if subject not in cited_subjects:
            return 0
        # The STCW wording of an endorsement cites the certificate, and ends with its own "until".
        if link and link.label.kind == "range_end" and subject == "certificate":
            return SAME_SECTION_PENALTY
        # "Passport valid until" and "Passport No. C123 issued on" name the subject of the date explicitly.
        block = Span(anchor.page, anchor.block, 0, len(anchor.block.text))
        masked_text = mask_text(block, [*page.dates, *(label.span for label in page.labels)])
        words_between = re.findall(r"\b[A-Za-z]{3,}\b", masked_text[clause_start + end : anchor.start])
        return NAMED_PENALTY if len(words_between) <= 1 and subject != "certificate" else SAME_SENTENCE_PENALTY
    # In a form, the dates of a document stand beside or below its number.
    numbers_above = [
        link for link in page.links if link.label.kind.endswith("_number") and link.value.box.top < span.box.center_y
    ]
    nearest = max(numbers_above, key=lambda link: link.value.box.top, default=None)
    return SAME_SECTION_PENALTY if nearest and nearest.label.kind.removesuffix("_number") in cited_subjects else 0
