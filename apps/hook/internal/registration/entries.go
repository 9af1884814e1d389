package registration

import (
	"fmt"
	"regexp"
	"slices"
	"sync"

	"github.com/mossbit/mossbit/apps/hook/internal/jsonc"
)

const hooksMember = "hooks"

// getCommandPattern matches a command that runs Mossbit's hook, from any directory and for any tool.
var getCommandPattern = sync.OnceValue(func() *regexp.Regexp {
	return regexp.MustCompile(`(^|[/\\ '"])mossbit(\.exe)?['"]? +hook\b`)
})

type group struct {
	Matcher string    `json:"matcher,omitempty"`
	Hooks   []Handler `json:"hooks"`
}

// entry is a Mossbit handler in an event's array.
type entry struct {
	handler jsonc.Node
	// elementIndex is the index in the event's array of the handler's group, or of an ungrouped handler.
	elementIndex int
	// handlerIndex is the index of the handler in its group.
	handlerIndex int
}

func (r Registration) addEntries(root jsonc.Node) error {
	if r.FormatVersion != 0 {
		if _, err := ensureMember(root, "version", r.FormatVersion); err != nil {
			return err
		}
	}
	events, err := ensureMember(root, hooksMember, struct{}{})
	if err != nil {
		return err
	}
	if !events.IsObject() {
		return fmt.Errorf("line %d: invalid %q: expected an object", events.Line(), hooksMember)
	}
	for _, eventName := range r.EventNames {
		if err := r.addEntry(events, eventName); err != nil {
			return err
		}
	}
	return nil
}

// addEntry appends or updates in place, so that the indexes of the user's own hooks stay the same.
func (r Registration) addEntry(events jsonc.Node, eventName string) error {
	event, err := ensureMember(events, eventName, []group{})
	if err != nil {
		return err
	}
	if !event.IsArray() {
		return fmt.Errorf("line %d: invalid %q: expected an array", event.Line(), eventName)
	}

	entries := r.findEntries(event)
	switch {
	case len(entries) == 0 && r.IsUngrouped:
		return event.AppendElement(r.Handler)
	case len(entries) == 0:
		return event.AppendElement(group{Matcher: r.Matchers[eventName], Hooks: []Handler{r.Handler}})
	case entries[0].handler.Member("command").Text() != r.Handler.Command:
		if err := entries[0].handler.Replace(r.Handler); err != nil {
			return err
		}
	}
	r.removeFromEvent(event, entries[1:])
	return nil
}

// removeEntries also removes the arrays and objects that only Mossbit's entries filled.
func (r Registration) removeEntries(root jsonc.Node) {
	events := root.Member(hooksMember)
	eventNames := events.MemberNames()
	for _, eventName := range eventNames {
		event := events.Member(eventName)
		entries := r.findEntries(event)
		r.removeFromEvent(event, entries)
		if len(entries) > 0 && event.Len() == 0 {
			events.RemoveMember(eventName)
		}
	}
	// A versioned format requires its "hooks" member.
	if len(eventNames) > 0 && events.Len() == 0 && r.FormatVersion == 0 {
		root.RemoveMember(hooksMember)
	}
}

func (r Registration) removeFromEvent(event jsonc.Node, entries []entry) {
	for _, entry := range slices.Backward(entries) {
		if r.IsUngrouped {
			event.RemoveElement(entry.elementIndex)
			continue
		}
		handlers := event.Elements()[entry.elementIndex].Member(hooksMember)
		handlers.RemoveElement(entry.handlerIndex)
		// An empty group stays where removing it would withdraw the approval of the groups after it.
		wouldShiftTrustedGroups := r.IsTrustedByIndex && entry.elementIndex < event.Len()-1
		if handlers.Len() == 0 && !wouldShiftTrustedGroups {
			event.RemoveElement(entry.elementIndex)
		}
	}
}

func (r Registration) findEntries(event jsonc.Node) []entry {
	var entries []entry
	for elementIndex, element := range event.Elements() {
		handlers := element.Member(hooksMember).Elements()
		if r.IsUngrouped {
			handlers = []jsonc.Node{element}
		}
		for handlerIndex, handler := range handlers {
			if getCommandPattern().MatchString(handler.Member("command").Text()) {
				entries = append(entries, entry{handler: handler, elementIndex: elementIndex, handlerIndex: handlerIndex})
			}
		}
	}
	return entries
}

// ensureMember returns a member of object, after adding it with defaultContent if it is missing.
func ensureMember(object jsonc.Node, name string, defaultContent any) (jsonc.Node, error) {
	if member := object.Member(name); member.Exists() {
		return member, nil
	}
	err := object.AppendMember(name, defaultContent)
	return object.Member(name), err
}
