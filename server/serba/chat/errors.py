from serba.infrastructure.errors import ConflictError


class ChatClosedError(ConflictError):
    code = "chat_closed"
    message_template = "order_id={order_id} with status={status} has no active driver to chat with"
