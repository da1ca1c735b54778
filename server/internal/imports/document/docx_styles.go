package document

import (
	"encoding/xml"
	"strconv"
	"strings"
)

// bodyOutlineLevel is the value of w:outlineLvl for text that is not a heading.
const bodyOutlineLevel = 9

// paragraphFormat is what a style, or a paragraph's own properties, say about its role.
type paragraphFormat struct {
	isHeading    bool
	headingLevel int
	isListItem   bool
	listLevel    int
	isBold       bool
	// isContents marks an entry of the table of contents.
	isContents bool
}

// readStyles returns formats by style ID. Word translates the IDs of built-in styles but not their names.
func readStyles(officeArchive *archive) (map[string]*paragraphFormat, error) {
	formatsByID := map[string]*paragraphFormat{}
	format := &paragraphFormat{}
	err := officeArchive.scanElements("word/styles.xml", func(element xml.StartElement) {
		switch element.Name.Local {
		case "style":
			format = &paragraphFormat{}
			formatsByID[getAttribute(element, "styleId")] = format
		case "name":
			format.applyStyleName(strings.ToLower(getAttribute(element, "val")))
		default:
			format.applyProperty(element)
		}
	})
	return formatsByID, err
}

func (f *paragraphFormat) applyStyleName(name string) {
	if level, found := strings.CutPrefix(name, "heading "); found {
		f.isHeading, f.headingLevel = true, parseCount(level)
	}
	if words := strings.Fields(name); len(words) == 3 && words[0] == "list" {
		f.listLevel = max(parseCount(words[2])-1, 0) // As in "List Bullet 2".
	}
	f.isHeading = f.isHeading || name == "title"
	f.isContents = strings.HasPrefix(name, "toc ")
}

func (f *paragraphFormat) applyProperty(element xml.StartElement) {
	value := getAttribute(element, "val")
	switch element.Name.Local {
	case "outlineLvl":
		f.isHeading, f.headingLevel = parseCount(value) < bodyOutlineLevel, parseCount(value)+1
	case "numId":
		f.isListItem = value != "0"
	case "ilvl":
		f.listLevel = parseCount(value)
	case "b":
		f.isBold = parseToggle(value)
	}
}

// parseToggle reads the value of a property such as w:b, which is on if it has no value.
func parseToggle(value string) bool {
	return value != "0" && value != "false"
}

// parseCount returns a level or column count, or 0 if value is not between 0 and 255.
func parseCount(value string) int {
	count, err := strconv.ParseUint(value, 10, 8)
	if err != nil {
		return 0
	}
	return int(count)
}
