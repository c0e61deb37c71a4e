"""Sign-in codes: their limits and the text that carries them."""

import secrets
from datetime import timedelta

from ajour.domain.language import Language

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPT_COUNT = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_IDENTIFIER = 10
MAX_CODES_PER_ADDRESS = 60

CODE_SUBJECTS = {Language.RUSSIAN: "Код для входа в Ажур", Language.ENGLISH: "Your Ajour code"}
CODE_TEXTS = {
    Language.RUSSIAN: "Ажур: ваш код {code}. Он действует 10 минут. Никому его не сообщайте.",
    Language.ENGLISH: "Ajour: your code is {code}. It works for 10 minutes. Do not share it.",
}


def generate_sign_in_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"
