package document

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

const tabWidth = 4

var listMarkerPattern = regexp.MustCompile(`^(?:` + strings.Join([]string{
	`[•◦▪▫■□●○‣·・☐☑☒✓✔❑➢➤►\x{F000}-\x{F0FF}]`, // Word's bullets are in the private use area.
	`[-*+–—]\s+(?:\[[ xX]?\])?`,
	`\[[ xX]?\]`,
	`o\t`,
	`\d{1,3}(?:\.\d{1,3})+[.)]?\s`,
	`\d{1,5}(?:\.\s|\t|\s[-–]\s|、)`,
	`\(?(?:\d{1,5}|[a-zA-Z]|[ivx]{2,4})\)`,
	`(?:[a-zA-Z]|[ivx]{2,4}|[IVX]{2,4})\.\s`,
}, "|") + `)`)

// unspacedNumberPattern matches the marker of "1.Lock the door".
var unspacedNumberPattern = regexp.MustCompile(`^(\d{1,5}\.)\pL`)

func parsePlainText(text string) (Document, error) {
	var output builder
	output.addLines(text)
	return output.buildDocument()
}

// addLines adds each line of text as a list item or paragraph, and rejoins wrapped lines.
func (b *builder) addLines(text string) {
	var block Block
	var lines []string
	flushBlock := func() {
		block.Text = strings.Join(lines, " ")
		b.addBlock(block)
		lines = nil
	}
	blockIndentation := 0
	for line := range strings.Lines(text) {
		if b.err != nil {
			return
		}
		next, indentation := parseLine(line), measureIndentation(line)
		isContinuation := len(lines) > 0 && next.Kind == KindParagraph && next.Text != "" &&
			(block.Kind == KindListItem && indentation > blockIndentation || continuesSentence(lines[0], next.Text))
		if !isContinuation {
			flushBlock()
			block, blockIndentation = next, indentation
		}
		if next.Text != "" {
			lines = append(lines, next.Text)
		}
	}
	flushBlock()
}

// parseLine returns a list item if line starts with a marker, and otherwise a paragraph.
func parseLine(line string) Block {
	marker, content := splitListMarker(strings.TrimSpace(line))
	if marker == "" {
		return Block{Kind: KindParagraph, Text: content}
	}
	outlineDepth := strings.Count(strings.TrimRight(marker, ". \t"), ".")
	return Block{Kind: KindListItem, Text: content, Level: measureIndentation(line) + outlineDepth}
}

func splitListMarker(line string) (marker, content string) {
	marker = listMarkerPattern.FindString(line)
	if match := unspacedNumberPattern.FindStringSubmatch(line); match != nil {
		marker = match[1]
	}
	return marker, strings.TrimLeft(line[len(marker):], " \t")
}

func measureIndentation(line string) int {
	prefix := line[:len(line)-len(strings.TrimLeft(line, " \t"))]
	return len(prefix) + strings.Count(prefix, "\t")*(tabWidth-1)
}

// continuesSentence reports whether nextLine starts in lower case although firstLine does not.
func continuesSentence(firstLine, nextLine string) bool {
	firstCharacter, _ := utf8.DecodeRuneInString(firstLine)
	nextCharacter, _ := utf8.DecodeRuneInString(nextLine)
	return unicode.IsUpper(firstCharacter) && unicode.IsLower(nextCharacter) && !strings.HasSuffix(firstLine, ":")
}
