"""Builds the production resources. No secret has a default, so a missing one stops start-up."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pydantic import SecretStr

from serba.geo.readiness import reject_sample_map
from serba.infrastructure.clock import SystemClock
from serba.infrastructure.resources import Resources
from serba.infrastructure.settings import EnvironmentSettings, Secret, Settings
from serba.infrastructure.unit_of_work import UnitOfWork, open_unit_of_work
from serba.providers.biller import HttpBiller
from serba.providers.bundle import Providers
from serba.providers.mail import SmtpMailSender
from serba.providers.payment_gateway import HttpPaymentGateway
from serba.providers.push import HttpPushSender
from serba.providers.signed_http import SignedHttpClient
from serba.providers.sms import HttpSmsSender


class ProviderSettings(EnvironmentSettings):
    sms_url: str
    sms_secret: Secret
    payment_gateway_url: str
    payment_gateway_secret: Secret
    biller_url: str
    biller_secret: Secret
    push_url: str
    push_secret: Secret
    smtp_url: SecretStr
    mail_sender: str


def create_providers(settings: ProviderSettings) -> Providers:
    def create_client(name: str, url: str, secret: SecretStr) -> SignedHttpClient:
        return SignedHttpClient(name, url, secret.get_secret_value())

    return Providers(
        sms=HttpSmsSender(create_client("sms", settings.sms_url, settings.sms_secret)),
        payment_gateway=HttpPaymentGateway(
            create_client("payment_gateway", settings.payment_gateway_url, settings.payment_gateway_secret)
        ),
        biller=HttpBiller(create_client("biller", settings.biller_url, settings.biller_secret)),
        push=HttpPushSender(create_client("push", settings.push_url, settings.push_secret)),
        mail=SmtpMailSender(settings.smtp_url.get_secret_value(), settings.mail_sender),
    )


def create_production_resources() -> Resources:
    settings = Settings()
    reject_sample_map(settings)
    return Resources(settings, create_providers(ProviderSettings()), SystemClock())


@asynccontextmanager
async def open_command_unit_of_work() -> AsyncIterator[UnitOfWork]:
    """For a command that runs one transaction and exits."""
    resources = create_production_resources()
    try:
        async with open_unit_of_work(resources) as uow:
            yield uow
    finally:
        await resources.close()
