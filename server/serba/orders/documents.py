from pydantic import TypeAdapter


class Document[T]:
    """Exposes the JSONB attribute `<name>_json` as the Pydantic value `<name>`. Only assignment changes the row."""

    def __init__(self, adapter: TypeAdapter[T]) -> None:
        self.adapter = adapter

    def __set_name__(self, owner: type, name: str) -> None:
        self.json_attribute = f"{name}_json"

    def __get__(self, row: object, owner: type) -> T:
        if row is None:
            return self  # type: ignore[return-value]
        return self.adapter.validate_python(getattr(row, self.json_attribute))

    def __set__(self, row: object, value: T) -> None:
        setattr(row, self.json_attribute, self.adapter.dump_python(value, mode="json"))
