from typing import Annotated

from pydantic import Field

from serba.infrastructure.schemas import RequestModel, Text
from serba.notifications.models import PushPlatform


class PushTokenRequest(RequestModel):
    token: Annotated[Text, Field(min_length=1, max_length=1024)]
    platform: PushPlatform
