package procedure

import (
	"cmp"
	"errors"
	"math"
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/text/width"
)

const (
	numberExpression = `([-+]? ?(?:\d+(?: \d{3})*(?:[.,]\d+)*|[.,]\d+)(?:[eE][-+]?\d+)?)`
	unitExpression   = `(?: ?([\pL°%℃℉][^\s\d-]{0,9}))?`
	// quantityExpression captures a number and its optional unit.
	quantityExpression = numberExpression + unitExpression
	maxMagnitude       = 1e15
)

var (
	errValueInvalid   = errors.New("value is invalid")
	errValueAmbiguous = errors.New("separator could mark decimals or thousands")

	signReplacer = strings.NewReplacer("−", "-", "–", "-", "—", "-", "‐", "-", "‑", "-", "≤", "<=", "≥", ">=", "+/-", "±")

	ambiguousPattern    = regexp.MustCompile(`^[-+]?[1-9]\d{0,2}[.,]\d{3}$`)
	commaGroupedPattern = regexp.MustCompile(`^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$`)
	pointGroupedPattern = regexp.MustCompile(`^[-+]?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$`)

	quantityPattern  = regexp.MustCompile(`^` + quantityExpression + `$`)
	tolerancePattern = regexp.MustCompile(`^` + quantityExpression + ` *± ?` + quantityExpression + `$`)

	// Words come first, since "to" in "-22 to -18" could also be a unit. "A" is the ampere. A dash with
	// a space only before it separates nothing, since it could be a minus sign.
	intervalPatterns = []*regexp.Regexp{
		compileIntervalPattern(` +(?:to|and|bis|à|(?-i:a)|et|y|tot|do) ?`),
		compileIntervalPattern(` +- |- ?| *(?:~|\.{2,3}|…) ?| a `),
	}

	maximumPattern = compileBoundPattern(`<=?|max\.?|maximum|below|under|up to|at most|maximal|höchstens|au plus`,
		`or below|or less|or colder|max`)
	minimumPattern = compileBoundPattern(`>=?|min\.?|minimum|above|over|at least|mind\.?|mindestens|au moins`,
		`or above|or more|or hotter`)
)

func compileIntervalPattern(separators string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)^(?:between |from |von |de |entre )?` +
		quantityExpression + `(?:` + separators + `)` + quantityExpression + `$`)
}

func compileBoundPattern(prefixes, suffixes string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)^(?:(?:` + prefixes + `) ?([-+\d].*)|(.+) (?:` + suffixes + `))$`)
}

type quantity struct {
	value float64
	unit  string
}

type passRange struct {
	min, max *float64
	unit     string
}

// parseQuantity reads "5", "−18 °C" or "4,5".
func parseQuantity(text string) (quantity, error) {
	match := quantityPattern.FindStringSubmatch(normaliseSigns(text))
	if match == nil {
		return quantity{}, errValueInvalid
	}
	value, err := parseNumber(match[1])
	return quantity{value: value, unit: match[2]}, err
}

// parseRange reads "0-5 °C", "-22 to -18", "≤ 8", "63 or above" or "20 ± 2". Bounds are inclusive.
func parseRange(text string) (passRange, error) {
	text = normaliseSigns(text)
	for _, pattern := range intervalPatterns {
		if match := pattern.FindStringSubmatch(text); match != nil {
			return parseInterval(match)
		}
	}
	if match := tolerancePattern.FindStringSubmatch(text); match != nil {
		return parseTolerance(match)
	}
	if match := maximumPattern.FindStringSubmatch(text); match != nil {
		bound, err := parseQuantity(match[1] + match[2])
		return passRange{max: &bound.value, unit: bound.unit}, err
	}
	if match := minimumPattern.FindStringSubmatch(text); match != nil {
		bound, err := parseQuantity(match[1] + match[2])
		return passRange{min: &bound.value, unit: bound.unit}, err
	}
	return passRange{}, errValueInvalid
}

func parseInterval(match []string) (passRange, error) {
	first, firstErr := parseNumber(match[1])
	second, secondErr := parseNumber(match[3])
	return passRange{min: new(min(first, second)), max: new(max(first, second)), unit: cmp.Or(match[4], match[2])},
		errors.Join(firstErr, secondErr)
}

func parseTolerance(match []string) (passRange, error) {
	centreUnit, toleranceUnit := match[2], match[4]
	// "230 V ± 10%" and "1 kg ± 5 g" would need a conversion.
	if toleranceUnit != "" && toleranceUnit != centreUnit && (centreUnit != "" || toleranceUnit == "%") {
		return passRange{}, errValueInvalid
	}
	centre, centreErr := parseNumber(match[1])
	tolerance, toleranceErr := parseNumber(match[3])
	return passRange{
		min:  new(roundBound(centre - tolerance)),
		max:  new(roundBound(centre + tolerance)),
		unit: cmp.Or(centreUnit, toleranceUnit),
	}, errors.Join(centreErr, toleranceErr)
}

// roundBound removes the floating-point error that would put 4.2 outside 4.1 ± 0.1.
func roundBound(value float64) float64 {
	return math.Round(value*1e9) / 1e9
}

func parseNumber(text string) (float64, error) {
	text = strings.ReplaceAll(text, " ", "")
	switch {
	case ambiguousPattern.MatchString(text):
		return 0, errValueAmbiguous
	case commaGroupedPattern.MatchString(text):
		text = strings.ReplaceAll(text, ",", "")
	case pointGroupedPattern.MatchString(text):
		text = strings.ReplaceAll(text, ".", "")
	}
	value, err := strconv.ParseFloat(strings.ReplaceAll(text, ",", "."), 64)
	if err != nil || math.Abs(value) >= maxMagnitude {
		return 0, errValueInvalid
	}
	return value, nil
}

func normaliseSigns(text string) string {
	return signReplacer.Replace(width.Fold.String(text))
}
