package document

import (
	"bytes"
	"cmp"
	"encoding/xml"
	"path"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

const workbookPartName = "xl/workbook.xml"

type sheet struct {
	name           string
	relationshipID string
	// mergedRanges holds references such as "A3:D3".
	mergedRanges []string
}

// readWorkbook returns one table per visible sheet, with each cell as the spreadsheet displays it.
func readWorkbook(officeArchive *archive, content []byte) (document Document, err error) {
	sheets, err := listVisibleSheets(officeArchive)
	if err != nil {
		return Document{}, err
	}
	// excelize uses numbers from the file as slice indexes, and panics on some invalid ones.
	defer func() {
		if cause := recover(); cause != nil {
			document, err = Document{}, newCorruptError(cause)
		}
	}()
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: MaxUnzippedBytes, UnzipXMLSizeLimit: MaxUnzippedBytes})
	if err != nil {
		return Document{}, newCorruptError(err)
	}
	defer workbook.Close()

	var output builder
	for _, sheet := range sheets {
		if err := output.addSheet(workbook, sheet); err != nil {
			return Document{}, newCorruptError(err)
		}
	}
	return output.buildSpreadsheet()
}

// listVisibleSheets scans every XML part, because excelize reads a truncated sheet without an
// error. Its GetMergeCells would load the whole sheet and compare every pair of ranges.
func listVisibleSheets(officeArchive *archive) ([]sheet, error) {
	var sheets []sheet
	fileNamesByID := map[string]string{}
	mergedRangesByFileName := map[string][]string{}
	for partName := range officeArchive.partsByName {
		fileName := path.Base(partName)
		isCheckedPart := path.Ext(partName) == ".xml" && !strings.HasPrefix(partName, "customxml/")
		if !isCheckedPart && fileName != "workbook.xml.rels" {
			continue
		}
		err := officeArchive.scanElements(partName, func(element xml.StartElement) {
			switch element.Name.Local {
			case "sheet":
				if partName == workbookPartName && cmp.Or(getAttribute(element, "state"), "visible") == "visible" {
					sheets = append(sheets,
						sheet{name: getAttribute(element, "name"), relationshipID: getAttribute(element, "id")})
				}
			case "Relationship":
				fileNamesByID[getAttribute(element, "Id")] = strings.ToLower(path.Base(getAttribute(element, "Target")))
			case "mergeCell":
				mergedRangesByFileName[fileName] = append(mergedRangesByFileName[fileName], getAttribute(element, "ref"))
			}
		})
		if err != nil {
			return nil, err
		}
	}
	usedFileNames := map[string]bool{}
	for index, sheet := range sheets {
		fileName := fileNamesByID[sheet.relationshipID]
		if usedFileNames[fileName] {
			return nil, newCorruptError("two sheets refer to part " + fileName)
		}
		usedFileNames[fileName] = true
		sheets[index].mergedRanges = mergedRangesByFileName[fileName]
	}
	return sheets, nil
}

func (b *builder) addSheet(workbook *excelize.File, sheet sheet) error {
	rows, err := workbook.Rows(sheet.name)
	if err != nil {
		return err
	}
	defer rows.Close()

	table := &Table{Name: NormaliseText(sheet.name)}
	for rowNumber := 1; b.err == nil && rows.Next(); rowNumber++ {
		cells, err := rows.Columns()
		if err != nil {
			return err
		}
		b.addRow(table, Row{Number: rowNumber, Cells: cells})
	}
	for _, mergedRange := range sheet.mergedRanges {
		if err := b.applyMergedRange(table, mergedRange); err != nil {
			return err
		}
	}
	b.addTable(table)
	return rows.Error()
}

func (b *builder) applyMergedRange(table *Table, mergedRange string) error {
	firstCell, lastCell, _ := strings.Cut(mergedRange, ":")
	firstColumn, firstRow, err := excelize.CellNameToCoordinates(firstCell)
	if err != nil {
		return err
	}
	lastColumn, lastRow, err := excelize.CellNameToCoordinates(cmp.Or(lastCell, firstCell))
	if err != nil {
		return err
	}
	rowIndex, found := slices.BinarySearchFunc(table.Rows, firstRow, func(row Row, rowNumber int) int {
		return cmp.Compare(row.Number, rowNumber)
	})
	columnIndex := firstColumn - 1
	if !found || table.Rows[rowIndex].GetCell(columnIndex) == "" {
		return nil
	}
	origin := &table.Rows[rowIndex]
	if lastColumn > firstColumn {
		origin.MergedWidth = max(origin.MergedWidth, lastColumn-firstColumn+1)
	}
	for rowIndex++; rowIndex < len(table.Rows) && table.Rows[rowIndex].Number <= lastRow && b.err == nil; rowIndex++ {
		b.inheritCell(&table.Rows[rowIndex], columnIndex, origin.Cells[columnIndex])
	}
	return nil
}
