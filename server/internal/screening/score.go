package screening

import (
	"cmp"
	"slices"

	"avens/server/internal/openapi"
)

// answer is a question with the option chosen for it.
type answer struct {
	question question
	option   option
}

func (a answer) getTopic() string {
	return cmp.Or(a.question.Topic, a.question.Section)
}

func (a answer) isFlagged() bool {
	return a.option.Flag != nil
}

// resolveAnswers returns the answered questions in questionnaire order.
func (v questionnaire) resolveAnswers(optionIDs openapi.Answers) []answer {
	answers := make([]answer, 0, len(optionIDs))
	for _, q := range v.Questions {
		if chosen, found := q.findOption(optionIDs[q.ID]); found {
			answers = append(answers, answer{question: q, option: chosen})
		}
	}
	return answers
}

func sumWeights(answers []answer) int {
	sum := 0
	for _, a := range answers {
		sum += a.option.Weight
	}
	return sum
}

// calculateScore is round(100 × rawScore / maxRaw), halves up, in integer arithmetic.
func calculateScore(rawScore, maxRaw int) int {
	return (200*rawScore + maxRaw) / (2 * maxRaw)
}

func selectBand(score int, cuts openapi.BandCuts) openapi.Band {
	switch {
	case score < cuts.Low:
		return openapi.BandLow
	case score >= cuts.High:
		return openapi.BandHigh
	default:
		return openapi.BandModerate
	}
}

func sumSections(answers []answer) []openapi.SectionScore {
	sections := []openapi.SectionScore{}
	for _, a := range answers {
		index := slices.IndexFunc(sections, func(s openapi.SectionScore) bool { return s.Section == a.question.Section })
		if index < 0 {
			index = len(sections)
			sections = append(sections, openapi.SectionScore{Section: a.question.Section})
		}
		sections[index].Points += a.option.Weight
		sections[index].MaxPoints += a.question.findHighestWeight()
	}
	return sections
}

func describeAnswers(answers []answer) []openapi.AnswerDetail {
	details := make([]openapi.AnswerDetail, len(answers))
	for index, a := range answers {
		details[index] = openapi.AnswerDetail{
			QuestionID: a.question.ID,
			Section:    a.question.Section,
			Topic:      a.getTopic(),
			Question:   a.question.Text,
			Answer:     a.option.Label,
			Flag:       a.option.Flag,
		}
	}
	return details
}
