import { LIMITS, type Visibility } from '@scuba-social/core/common';
import { type ReactNode, useState } from 'react';
import { Card, ChipGroup, RadioList, TextField } from '../../../ui/index.ts';
import { VISIBILITY_OPTIONS } from '../../accounts/index.ts';
import { NamesField, newNames, Suggestions } from '../../logbook/index.ts';
import { changeTags, type SiteChoice, setSite } from './bulk-edits.ts';
import { BulkSheet, type BulkSheetProps } from './bulk-sheet.tsx';

const typedSite = (siteName: string): SiteChoice => ({ siteId: null, siteName, position: null });

export function SiteSheet(props: BulkSheetProps): ReactNode {
  const [site, setChoice] = useState(typedSite(''));
  const siteName = site.siteName.trim();
  return (
    <BulkSheet {...props} title="Set the site" edit={siteName ? setSite({ ...site, siteName }) : null}>
      <TextField
        label="Site"
        maxLength={LIMITS.nameLength}
        value={site.siteName}
        onChange={(text) => setChoice(typedSite(text))}
      />
      <Suggestions
        itemsOf={({ siteId, siteName, position }) => [{ siteId, siteName, position }]}
        nameOf={(suggested) => suggested.siteName}
        typed={site.siteName}
        onPick={setChoice}
      />
    </BulkSheet>
  );
}

export function TripSheet(props: BulkSheetProps): ReactNode {
  const [text, setText] = useState('');
  const trip = text.trim() || null;
  const canClear = props.dives.some((dive) => dive.trip !== null);
  return (
    <BulkSheet {...props} title="Set the trip" edit={trip || canClear ? (dive) => ({ ...dive, trip }) : null}>
      <TextField
        label="Trip"
        hint={canClear ? 'Leave it empty to take the dives out of their trips.' : undefined}
        maxLength={LIMITS.nameLength}
        value={text}
        onChange={setText}
      />
      <Suggestions itemsOf={(dive) => [dive.trip ?? '']} nameOf={String} typed={text} onPick={setText} />
    </BulkSheet>
  );
}

export function TagsSheet(props: BulkSheetProps): ReactNode {
  const [text, setText] = useState('');
  const [added, setAdded] = useState<string[]>([]);
  const [removed, setRemoved] = useState<string[]>([]);
  const present = [...new Set(props.dives.flatMap(({ tags }) => tags))].sort();
  const toAdd = [...added, ...newNames(text, added)];
  function add(tags: string[]): void {
    setAdded([...added, ...tags]);
    setText('');
  }
  return (
    <BulkSheet
      {...props}
      title="Change tags"
      edit={toAdd.length + removed.length > 0 ? changeTags(toAdd, removed) : null}
    >
      <NamesField
        label="Tags to add"
        addLabel="Add tag"
        names={added}
        text={text}
        onText={setText}
        onAdd={add}
        onRemove={(tag) => setAdded(added.filter((other) => other !== tag))}
      >
        <Suggestions
          itemsOf={(dive) => dive.tags}
          nameOf={String}
          typed={text}
          taken={[...added, ...present]}
          onPick={(tag) => add([tag])}
        />
      </NamesField>
      {present.length > 0 && (
        <ChipGroup
          label="Tags to remove"
          options={present.map((tag) => ({ value: tag, label: tag }))}
          value={removed}
          onChange={setRemoved}
        />
      )}
    </BulkSheet>
  );
}

export function VisibilitySheet(props: BulkSheetProps): ReactNode {
  const [visibility, setVisibility] = useState<Visibility | null>(null);
  return (
    <BulkSheet {...props} title="Who can see them" edit={visibility && ((dive) => ({ ...dive, visibility }))}>
      <Card padding="none">
        <RadioList label="Visibility" options={VISIBILITY_OPTIONS} value={visibility} onChange={setVisibility} />
      </Card>
    </BulkSheet>
  );
}
