from dataclasses import dataclass

from serba.providers.biller import Biller
from serba.providers.mail import MailSender
from serba.providers.payment_gateway import PaymentGateway
from serba.providers.push import PushSender
from serba.providers.sms import SmsSender


@dataclass(frozen=True)
class Providers:
    sms: SmsSender
    payment_gateway: PaymentGateway
    biller: Biller
    push: PushSender
    mail: MailSender
