import ast
from collections import defaultdict
from graphlib import TopologicalSorter
from pathlib import Path

import earshot

PACKAGE_DIRECTORY = Path(earshot.__file__).parent


def list_imports():
    """Yield `(importing module, imported name)` as tuples of name parts."""
    for path in PACKAGE_DIRECTORY.rglob("*.py"):
        importer = path.relative_to(PACKAGE_DIRECTORY.parent).with_suffix("").parts
        for node in ast.walk(ast.parse(path.read_bytes())):
            if isinstance(node, ast.Import | ast.ImportFrom):
                prefix = node.module.split(".") if isinstance(node, ast.ImportFrom) else []
                for alias in node.names:
                    yield importer, (*prefix, *alias.name.split("."))


def test_packages_have_no_import_cycle():
    dependencies = defaultdict(set)
    for importer, imported in list_imports():
        if imported[0] == "earshot" and imported[1] != importer[1]:
            dependencies[importer[1]].add(imported[1])

    # Raises CycleError, which names the packages in the cycle.
    import_order = list(TopologicalSorter(dependencies).static_order())

    assert import_order[:2] == ["settings", "core"]


def test_production_code_imports_no_development_code():
    imported_packages = {imported[0] for _, imported in list_imports()}

    assert imported_packages.isdisjoint({"benchmarks", "dev", "tests"})
