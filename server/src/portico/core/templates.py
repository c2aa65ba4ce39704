from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape


def create_template_environment(package_name: str) -> Environment:
    """Load the `templates` directory of `package_name`. Values in `.html` files are escaped."""
    return Environment(
        loader=PackageLoader(package_name),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
