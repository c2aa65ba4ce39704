"""Imports every table model, so that `metadata` is complete and foreign keys resolve."""

from importlib import import_module
from pathlib import Path

from sqlmodel import SQLModel

for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    import_module(f"portico.{models_path.parent.name}.models")

metadata = SQLModel.metadata
