from serba.infrastructure.errors import ConflictError


class WrongCodeError(ConflictError):
    code = "wrong_code"
    message_template = "The code does not match; attempts_left={attempts_left}"


class CodeExpiredError(ConflictError):
    code = "code_expired"
    message_template = "The phone number has no unused code that is still valid"


class CodeAttemptsExceededError(ConflictError):
    code = "code_attempts_exceeded"
    message_template = "The code was entered incorrectly max_attempts={max_attempts} times"
