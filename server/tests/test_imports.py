import ast
from collections import defaultdict
from graphlib import TopologicalSorter
from pathlib import Path

import pytest

import earshot

PACKAGE_DIRECTORY = Path(earshot.__file__).parent
BOOKING_STEPS = ["slots", "offers", "negotiations", "agreements", "applications"]


def list_imports():
    """Yield `(importing module, imported name)` as tuples of name parts."""
    for path in PACKAGE_DIRECTORY.rglob("*.py"):
        importer = path.relative_to(PACKAGE_DIRECTORY.parent).with_suffix("").parts
        for node in ast.walk(ast.parse(path.read_bytes())):
            if isinstance(node, ast.Import | ast.ImportFrom):
                prefix = node.module.split(".") if isinstance(node, ast.ImportFrom) else []
                for alias in node.names:
                    yield importer, (*prefix, *alias.name.split("."))


IMPORTS = list(list_imports())
PACKAGE_NAMES = sorted({".".join(importer[:-1]) for importer, _ in IMPORTS})


def build_import_graph(package_name):
    """Map each module or subpackage of `package_name` to the siblings that it imports."""
    package = tuple(package_name.split("."))
    depth = len(package)
    graph = defaultdict(set)
    for importer, imported in IMPORTS:
        if importer[:depth] == imported[:depth] == package and importer[depth] != imported[depth]:
            graph[importer[depth]].add(imported[depth])
    return graph


@pytest.mark.parametrize("package_name", PACKAGE_NAMES)
def test_package_has_no_import_cycle(package_name):
    graph = build_import_graph(package_name)

    # Raises CycleError, which names the members of the cycle.
    import_order = list(TopologicalSorter(graph).static_order())

    assert set(import_order) >= set(graph)


def test_core_imports_no_feature():
    assert build_import_graph("earshot")["core"] == {"settings"}


@pytest.mark.parametrize("step", BOOKING_STEPS)
def test_booking_step_imports_no_later_step(step):
    later_steps = BOOKING_STEPS[BOOKING_STEPS.index(step) + 1 :]

    assert build_import_graph("earshot.bookings")[step].isdisjoint(later_steps)


def test_production_code_imports_no_development_code():
    imported_packages = {imported[0] for _, imported in IMPORTS}

    assert imported_packages.isdisjoint({"benchmarks", "dev", "tests"})
