from dataclasses import dataclass
from pathlib import Path

from dev.providers.biller import FakeBiller
from dev.providers.messaging import FakeMailSender, FakePushSender, FakeSmsSender
from dev.providers.payment_gateway import FakePaymentGateway
from serba.providers.bundle import Providers


@dataclass(frozen=True)
class FakeProviders(Providers):
    sms: FakeSmsSender
    payment_gateway: FakePaymentGateway
    biller: FakeBiller
    push: FakePushSender
    mail: FakeMailSender


def create_fake_providers(state_directory: Path) -> FakeProviders:
    return FakeProviders(
        sms=FakeSmsSender(state_directory),
        payment_gateway=FakePaymentGateway(state_directory),
        biller=FakeBiller(state_directory),
        push=FakePushSender(state_directory),
        mail=FakeMailSender(state_directory),
    )
