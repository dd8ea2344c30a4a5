from starlette.responses import Response

from serba.catalogue_import.workbooks import XLSX_MEDIA_TYPE


def create_workbook_response(file_stem: str, content: bytes) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file_stem}.xlsx"'}
    return Response(content, media_type=XLSX_MEDIA_TYPE, headers=headers)
