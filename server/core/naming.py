from functools import cache

from inflection import camelize


@cache
def convert_to_camel_case(name: str) -> str:
    return str(camelize(name, uppercase_first_letter=False))
