from rest_framework import status

from core.errors import ApiError


class InvalidFileError(ApiError):
    """The files cannot become a document. The code argument names the cause."""

    default_code = "invalid_file"


class UploadNotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "upload_not_found"


class TooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "file_too_large"


class UnsupportedTusVersionError(ApiError):
    status_code = status.HTTP_412_PRECONDITION_FAILED
    default_code = "unsupported_tus_version"
