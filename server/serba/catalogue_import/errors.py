from typing import NamedTuple

MAX_REPORTED_PROBLEMS = 200


class Problem(NamedTuple):
    """`row_number` is the one that a spreadsheet shows. Without it, the problem concerns the whole file."""

    message: str
    row_number: int | None = None
    column: str | None = None

    def __str__(self) -> str:
        location = [f"Row {self.row_number}"] if self.row_number else []
        location += [f"column {self.column}"] if self.column else []
        return f"{', '.join(location)}: {self.message}." if location else f"{self.message}."


class ImportRejectedError(Exception):
    """The caller must roll back its transaction."""

    def __init__(self, *problems: Problem) -> None:
        self.problems = sorted(problems, key=lambda problem: problem.row_number or 0)[:MAX_REPORTED_PROBLEMS]
        count_text = "1 problem" if len(problems) == 1 else f"{len(problems)} problems"
        limit_text = f" The first {MAX_REPORTED_PROBLEMS} are listed." if len(problems) > MAX_REPORTED_PROBLEMS else ""
        super().__init__(f"Nothing was imported, because the file has {count_text}.{limit_text}")
