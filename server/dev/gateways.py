import re
from collections import defaultdict


class ConsoleGateway:
    """Stands in for the SMS and mail gateways: prints each text and keeps it by identifier."""

    def __init__(self) -> None:
        self.texts: defaultdict[str, list[str]] = defaultdict(list)

    async def send_sms(self, phone: str, text: str) -> None:
        print(f"SMS to {phone}: {text}", flush=True)
        self.texts[phone].append(text)

    async def send_mail(self, address: str, subject: str, text: str) -> None:
        print(f"Mail to {address}: {subject}. {text}", flush=True)
        self.texts[address].append(text)

    def find_latest_code(self, identifier: str) -> str | None:
        codes: list[str] = re.findall(r"\b\d{6}\b", " ".join(self.texts[identifier]))
        return codes[-1] if codes else None
