import { LIMITS, type Visibility } from '@scuba-social/core/common';
import { type ReactNode, useState } from 'react';
import { Card, ChipGroup, RadioList, TextField } from '../../../ui/index.ts';
import { VISIBILITY_OPTIONS } from '../../accounts/index.ts';
import { NamesField, newNames, Suggestions } from '../../logbook/index.ts';
import { SitePicker, useSiteIndex } from '../../sites/index.ts';
import { changeTags, type DiveSite, setSite } from './bulk-edits.ts';
import { BulkSheet, type BulkSheetProps } from './bulk-sheet.tsx';

export function SiteSheet(props: BulkSheetProps): ReactNode {
  const index = useSiteIndex().data;
  const [site, setChoice] = useState<DiveSite>({ siteId: null, siteName: '', position: null });
  return (
    <BulkSheet {...props} title="Set the site" edit={site.siteName ? setSite(site, (id) => index?.find(id)) : null}>
      <SitePicker
        label="Site"
        freeText
        ownSites
        value={site}
        near={props.dives.find(({ position }) => position)?.position}
        onChange={(choice, picked) =>
          setChoice({ ...choice, position: picked && { lat: picked.lat, lng: picked.lng } })
        }
      />
      <Suggestions
        itemsOf={({ siteId, siteName, position }) => [{ siteId, siteName, position }]}
        nameOf={({ siteName }) => siteName}
        typed=""
        taken={[site.siteName]}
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
