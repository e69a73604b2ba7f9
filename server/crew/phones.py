import re
import unicodedata

from core.errors import build_field_error

# E.164 allows 15 digits; a dialling prefix, such as 011, adds up to 3.
PHONE_PATTERN = re.compile(r"\+?[0-9]{5,18}")
SEPARATOR_PATTERN = re.compile(r"[\s().\-]")


def normalize_phone(phone: str) -> str:
    """Keep the grouping as typed, in ASCII, without the direction marks that come with a pasted contact."""
    characters = []
    for character in unicodedata.normalize("NFKC", phone):
        match unicodedata.category(character):
            case "Nd":
                characters.append(str(unicodedata.digit(character)))
            case "Pd":
                characters.append("-")
            case "Cf":
                pass
            case _:
                characters.append(character)
    return " ".join("".join(characters).split())


def strip_separators(phone: str) -> str:
    return SEPARATOR_PATTERN.sub("", normalize_phone(phone))


def resolve_phone(*, phone: str, current_phone: str, field_path: str) -> str:
    """Return current_phone, which staff may have stored in any format, if phone is the same number; else phone."""
    number = strip_separators(phone)
    if phone == current_phone or (number and number == strip_separators(current_phone)):
        return current_phone
    if phone and not PHONE_PATTERN.fullmatch(number):
        message = "Expected 5 to 18 digits, with an optional leading +, spaces, hyphens, dots and parentheses."
        raise build_field_error(field_path, message, code="invalid_phone")
    return phone
