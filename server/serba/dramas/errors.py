from serba.infrastructure.errors import InvalidInputError


class InvalidVideoError(InvalidInputError):
    code = "invalid_video"
    message_template = "The file is not an MP4 video"


class InvalidEpisodeSourceError(InvalidInputError):
    code = "invalid_episode_source"
    message_template = "episode_no={episode_no} needs either a video file or an hls_url"
