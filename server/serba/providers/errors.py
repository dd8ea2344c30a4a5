class ProviderError(Exception):
    """The call failed or timed out, so its outcome at the provider is unknown."""

    def __init__(self, provider_name: str, cause: str) -> None:
        super().__init__(f"provider_name={provider_name} failed: {cause}")
        self.provider_name = provider_name


class InvalidSignatureError(Exception):
    """The X-Signature header does not match the body."""
