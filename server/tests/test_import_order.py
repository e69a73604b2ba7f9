import ast

import pytest
from django.conf import settings

APP_NAMES = [name for name in settings.INSTALLED_APPS if (settings.BASE_DIR / name).is_dir()]


def iterate_imported_modules(path):
    for node in ast.walk(ast.parse(path.read_text("utf-8"))):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield node.module or ""


def find_imports(package_name, forbidden_packages):
    """Return each import of forbidden_packages in the package's source, tests aside."""
    package_directory = settings.BASE_DIR / package_name
    return [
        f"{path.name} imports {module}"
        for path in package_directory.rglob("*.py")
        if "tests" not in path.relative_to(package_directory).parts
        for module in iterate_imported_modules(path)
        if module.partition(".")[0] in forbidden_packages
    ]


@pytest.mark.parametrize("app_name", APP_NAMES)
def test_app_imports_only_the_apps_listed_above_it(app_name):
    assert find_imports(app_name, [*APP_NAMES[APP_NAMES.index(app_name) + 1 :], "tests"]) == []


def test_extraction_imports_no_app():
    assert find_imports("extraction", [*APP_NAMES, "django"]) == []
