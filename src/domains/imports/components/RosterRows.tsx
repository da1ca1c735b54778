import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import {
  type ImportChange,
  type ImportFieldChange,
  type ImportResult,
  type ImportRowError,
  zRole,
} from "@/api";
import { Card, Chip, FigureStrip, IconCircle, type IconName, ListCard, Text } from "@/components";
import { ROLE_LABELS } from "@/domains/session";
import { getZoneCity } from "@/utils/dates";
import { formatInteger } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { describeRowError, MEANING_LABELS } from "../messages";

export function RosterFigures({
  result,
  createdLabel,
  updatedLabel,
}: {
  result: ImportResult;
  createdLabel: string;
  updatedLabel: string;
}): ReactNode {
  const figures = [
    { label: createdLabel, value: result.createCount, color: "success" },
    { label: updatedLabel, value: result.updateCount, color: "primary" },
    { label: "Unchanged", value: result.unchangedCount, color: "text" },
    { label: "Errors", value: result.errorCount, color: "danger" },
  ] as const;
  return (
    <FigureStrip
      figures={figures.map(({ label, value, color }) => ({
        label,
        value: formatInteger(value),
        color,
      }))}
    />
  );
}

export function RowErrorCard({ error }: { error: ImportRowError }): ReactNode {
  return (
    <Card flexDirection="row">
      <IconCircle icon="alert-circle-outline" tone="danger" />
      <YStack flex={1}>
        <Text variant="strong">{`Row ${error.rowNumber}`}</Text>
        <Text variant="small" color="secondary">
          {describeRowError(error)}
        </Text>
      </YStack>
    </Card>
  );
}

export function RowChangeCard({
  change,
  icon,
}: {
  change: ImportChange;
  icon: IconName;
}): ReactNode {
  const { action, key, name, fields } = change;
  if (action === "create") {
    const values = fields
      .filter(({ column, to }) => column !== "name" && to !== "")
      .map(({ column, to }) => formatValue(column, to));
    return (
      <ListCard
        title={name}
        subtitle={`${key}\n${joinDetails(values)}`}
        icon={icon}
        trailing={<Chip label="New" tone="success" icon="add-circle" />}
      />
    );
  }
  return (
    <ListCard
      title={name}
      subtitle={key}
      icon={icon}
      trailing={<Chip label="Changed" tone="primary" icon="create" />}
    >
      <YStack gap="xs" padding="md" borderRadius="button" backgroundColor="nested">
        {fields.map(({ column, from, to }) => (
          <Text key={column} variant="small" color="secondary">
            {`${MEANING_LABELS[column]}: ${formatValue(column, from)} → `}
            <Text variant="label">{formatValue(column, to)}</Text>
          </Text>
        ))}
      </YStack>
    </ListCard>
  );
}

function formatValue(column: ImportFieldChange["column"], value: string): string {
  if (value === "") return "None";
  if (column === "role") return ROLE_LABELS[zRole.parse(value)];
  return column === "timeZone" ? `${getZoneCity(value)} time` : value;
}
