"""`python -m orderlane` is the `orderlane` command."""

from orderlane.cli import app

if __name__ == "__main__":
    app(prog_name="orderlane")
