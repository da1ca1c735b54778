package document

import (
	"bytes"
	"html"
	"regexp"
	"strings"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/extension"
	extensionast "github.com/yuin/goldmark/extension/ast"
	goldmarktext "github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"
)

// The parser's cost is quadratic in the markup of one line. One line of table columns or nested
// lists also adds to the cost of each later line.
const (
	markupCharacters   = "*_[]<>`|+-.)"
	maxLineMarkupCount = 2_000
	maxMarkupCost      = 1_000_000
)

// markdownPattern matches a heading, a table's delimiter row or bold text.
var markdownPattern = regexp.MustCompile(`(?m)^#{1,6} +\S|^[ |:]*---[ :-]*\||\*\*\S.*\*\*`)

var markdownParser = goldmark.New(goldmark.WithExtensions(extension.Table, extension.TaskList)).Parser()

type markdownReader struct {
	builder
	source []byte
}

func parseMarkdown(text string) (Document, error) {
	source, err := prepareMarkdown(normaliseSource(text))
	if err != nil {
		return Document{}, err
	}
	reader := markdownReader{source: source}
	reader.addChildren(markdownParser.Parse(goldmarktext.NewReader(source)), 0)
	return reader.buildDocument()
}

// prepareMarkdown drops repeated blank lines and applies the limits, since the parser cannot stop early.
func prepareMarkdown(text string) ([]byte, error) {
	var source []byte
	var counter builder
	markupCount := 0
	for line := range strings.Lines(text) {
		if strings.TrimSpace(line) == "" {
			if !bytes.HasSuffix(source, []byte("\n\n")) {
				source = append(source, '\n')
			}
			continue
		}
		if counter.countRow(); counter.err != nil {
			return nil, counter.err
		}
		markupCount = max(markupCount, countCharacters(line, markupCharacters))
		if markupCount > maxLineMarkupCount || markupCount*counter.rowCount > maxMarkupCost {
			return nil, newLimitError("import_too_complex", "markup count %d of one line exceeds the maximum for %d lines",
				markupCount, counter.rowCount)
		}
		source = append(source, line...)
	}
	return source, nil
}

func (r *markdownReader) addChildren(parent ast.Node, listDepth int) {
	for child := parent.FirstChild(); child != nil && r.err == nil; child = child.NextSibling() {
		switch node := child.(type) {
		case *ast.Heading:
			r.addBlock(Block{Kind: KindHeading, Text: r.extractText(node), Level: node.Level})
		case *ast.Paragraph, *ast.TextBlock:
			r.addParagraph(node, listDepth)
		case *ast.CodeBlock, *ast.FencedCodeBlock, *ast.HTMLBlock:
			r.addLines(string(node.Lines().Value(r.source)))
		case *extensionast.Table:
			r.addMarkdownTable(node)
		case *ast.List:
			r.addChildren(node, listDepth+1)
		default:
			r.addChildren(node, listDepth)
		}
	}
}

func (r *markdownReader) addParagraph(node ast.Node, listDepth int) {
	text := r.extractText(node)
	emphasis, startsWithEmphasis := node.FirstChild().(*ast.Emphasis)
	switch {
	case node.Parent().Kind() == ast.KindListItem && node.PreviousSibling() == nil:
		r.addBlock(Block{Kind: KindListItem, Text: text, Level: listDepth - 1})
	case listDepth > 0:
		r.addBlock(Block{Kind: KindNote, Text: text})
	case startsWithEmphasis && emphasis.Level == 2 && node.ChildCount() == 1:
		r.addBlock(Block{Kind: KindParagraph, Text: text, IsBold: true})
	default:
		r.addLines(text)
	}
}

func (r *markdownReader) addMarkdownTable(node *extensionast.Table) {
	table := &Table{}
	rowNumber := 0
	for rowNode := node.FirstChild(); rowNode != nil && r.err == nil; rowNode = rowNode.NextSibling() {
		rowNumber++
		row := Row{Number: rowNumber}
		for cellNode := rowNode.FirstChild(); cellNode != nil; cellNode = cellNode.NextSibling() {
			row.Cells = append(row.Cells, r.extractText(cellNode))
		}
		r.addRow(table, row)
	}
	r.addTable(table)
}

// extractText returns the inline content of parent without its markup.
func (r *markdownReader) extractText(parent ast.Node) string {
	var text strings.Builder
	r.writeText(&text, parent)
	return text.String()
}

func (r *markdownReader) writeText(text *strings.Builder, parent ast.Node) {
	for child := parent.FirstChild(); child != nil; child = child.NextSibling() {
		switch node := child.(type) {
		case *ast.Text:
			text.WriteString(html.UnescapeString(string(util.UnescapePunctuations(node.Value(r.source)))))
			if node.SoftLineBreak() || node.HardLineBreak() {
				text.WriteByte('\n')
			}
		case *ast.AutoLink:
			text.Write(node.URL(r.source))
		case *ast.RawHTML:
			if bytes.HasPrefix(node.Segments.Value(r.source), []byte("<br")) {
				text.WriteByte('\n')
			}
		default:
			r.writeText(text, node)
		}
	}
}
