"""Builds .xlsx files for the tests of importers."""

import io

from openpyxl import Workbook


def build_workbook(rows_by_sheet, *, hidden_sheets=()):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        worksheet = workbook.create_sheet(name)
        worksheet.sheet_state = "hidden" if name in hidden_sheets else "visible"
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
