import re
from pathlib import Path

from dev.providers.message_log import MessageLog
from serba.providers.push import PushMessage, PushResult
from serba.providers.sms import SmsMessage

CODE_PATTERN = re.compile(r"[0-9]{6}\b")


class FakeSmsSender:
    def __init__(self, state_directory: Path) -> None:
        self.log = MessageLog(state_directory / "sms.jsonl")

    async def send_sms(self, message: SmsMessage) -> None:
        self.log.append_message(message.model_dump())
        print(f"SMS to {message.phone}: {message.text}", flush=True)

    def find_latest_code(self, phone: str) -> str | None:
        matches = (CODE_PATTERN.match(message["text"]) for message in reversed(self.log.read_messages(phone=phone)))
        return next((match.group() for match in matches if match), None)


class FakePushSender:
    def __init__(self, state_directory: Path) -> None:
        self.log = MessageLog(state_directory / "push.jsonl")

    async def send_push(self, message: PushMessage) -> PushResult:
        self.log.append_message(message.model_dump())
        return PushResult(is_token_valid=True)


class FakeMailSender:
    def __init__(self, state_directory: Path) -> None:
        self.log = MessageLog(state_directory / "mail.jsonl")

    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        self.log.append_message({"recipient": recipient, "subject": subject, "text": text})
