"""The words that extraction knows, kept as TOML files in this directory."""

import re
import tomllib
from functools import cache
from importlib.resources import files
from typing import Any

from extraction.text import fold_text


@cache
def load_vocabulary(name: str) -> dict[str, Any]:
    return tomllib.loads((files(__name__) / f"{name}.toml").read_text(encoding="utf-8"))


@cache
def compile_word_list(name: str, key: str) -> re.Pattern[str]:
    """Return a pattern that finds any entry of a list as whole words in folded text, longest entry first."""
    entries = sorted(load_vocabulary(name)[key], key=len, reverse=True)
    alternatives = (r"[\s.'’-]*".join(re.findall(r"\w+", fold_text(entry))) for entry in entries)
    return re.compile(rf"\b(?:{'|'.join(alternatives)})\b")


def contains_word(text: str, name: str, key: str) -> bool:
    return compile_word_list(name, key).search(fold_text(text)) is not None
